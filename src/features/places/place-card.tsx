import type { ReactNode } from 'react';

import type { NearbyPlace } from '@/api/types';
import { AddToItineraryButton } from '@/features/itineraries/add-to-itinerary-button';
import { SaveButton } from '@/features/saved-places/save-button';
import type { PlaceSnapshot } from '@/features/saved-places/saved-places-store';
import { commonStrings } from '@/i18n/common.i18n';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatOpeningHours } from '@/lib/opening-hours';
import { Button } from '@/ui/button';
import { IconText } from '@/ui/icon-text';
import { CardHeader } from '@/ui/map/card-header';
import { Box, Row, Text } from '@/ui/primitives';
import { useOpenLink } from '@/ui/use-system-actions';

import { usePlaceCategoryLabel, usePlaceName } from './place-labels';
import { PlaceStatus, useWalkText } from './place-status';
import { placesStrings } from './places.i18n';

type Props = {
  place: NearbyPlace | PlaceSnapshot;
  onDirections: () => void;
  onOpenItinerary: (id: string) => void;
  /** Adds a Close button. */
  onClose?: () => void;
};

function toSnapshot(place: PlaceSnapshot & Partial<NearbyPlace>): PlaceSnapshot {
  const { distanceMeters, openNow, ...snapshot } = place;
  return snapshot;
}

/** A place's facts and actions, with the gutter. Its owner supplies the sheet or card. */
export function PlaceCard({ place, onDirections, onOpenItinerary, onClose }: Props): ReactNode {
  const t = useStrings(placesStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const openLink = useOpenLink();
  const getWalkText = useWalkText();
  const getCategoryLabel = usePlaceCategoryLabel();
  const name = usePlaceName()(place);
  const { lat, lng, address, openingHours, wheelchair, phone, website } = place;

  return (
    <Box paddingHorizontal="l" paddingVertical="s" gap="m">
      <CardHeader kicker={getCategoryLabel(place.category)} title={name} onClose={onClose}>
        {'distanceMeters' in place && (
          <PlaceStatus openNow={place.openNow} detail={getWalkText(place.distanceMeters)} />
        )}
      </CardHeader>
      <Row gap="s" alignItems="stretch">
        <Button label={tCommon('directions')} icon="directions" flex={1} onPress={onDirections} />
        <SaveButton target={toSnapshot(place)} name={name} variant="filled" />
        <AddToItineraryButton
          stop={{ name, lat, lng }}
          variant="filled"
          onOpenItinerary={onOpenItinerary}
        />
      </Row>
      {phone || website ? (
        <Row gap="s" alignItems="stretch">
          {phone ? (
            <Button
              label={t('call')}
              icon="phone-outline"
              variant="secondary"
              size="small"
              flex={1}
              onPress={() => openLink(`tel:${phone.replace(/[^+\d]/g, '')}`)}
            />
          ) : null}
          {website ? (
            <Button
              label={t('website')}
              icon="web"
              variant="secondary"
              size="small"
              flex={1}
              onPress={() => openLink(website)}
            />
          ) : null}
        </Row>
      ) : null}
      <Box gap="s">
        {address ? <IconText icon="map-marker-outline" color="text" text={address} /> : null}
        {openingHours ? (
          <IconText
            icon="clock-outline"
            color="text"
            text={formatOpeningHours(openingHours, language).join('\n')}
          />
        ) : null}
        {wheelchair && (
          <IconText
            icon="wheelchair-accessibility"
            color="text"
            text={t(`wheelchair_${wheelchair}`)}
          />
        )}
        <Text variant="caption">{t('credit')}</Text>
      </Box>
    </Box>
  );
}
