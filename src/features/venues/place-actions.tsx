import type { ReactNode } from 'react';

import type { ContentSummary } from '@/features/content/content-summary';
import { AddToItineraryButton } from '@/features/itineraries/add-to-itinerary-button';
import type { Endpoint } from '@/features/journeys/endpoint';
import { SaveButton } from '@/features/saved-places/save-button';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { joinParts } from '@/lib/format';
import { hasPosition } from '@/lib/geo';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/primitives';
import { useOpenLink, useShare } from '@/ui/use-system-actions';

import { venuesStrings } from './venues.i18n';

type Props = {
  item: ContentSummary;
  onDirections: (destination: Endpoint) => void;
  onOpenItinerary: (id: string) => void;
};

export function PlaceActions({ item, onDirections, onOpenItinerary }: Props): ReactNode {
  const t = useStrings(venuesStrings);
  const tCommon = useStrings(commonStrings);
  const openLink = useOpenLink();
  const share = useShare();
  const destination = hasPosition(item)
    ? { name: item.title, lat: item.lat, lng: item.lng }
    : undefined;

  return (
    <Row gap="s" flexWrap="wrap">
      {destination ? (
        <Button
          label={tCommon('directions')}
          icon="directions"
          flexGrow={1}
          onPress={() => onDirections(destination)}
        />
      ) : (
        <Button
          label={t('website')}
          icon="open-in-new"
          flexGrow={1}
          onPress={() => openLink(item.sourceUrl)}
        />
      )}
      <Row gap="s">
        <SaveButton target={item.id} name={item.title} variant="filled" />
        {destination && (
          <AddToItineraryButton
            stop={{ placeId: item.id, ...destination }}
            variant="filled"
            onOpenItinerary={onOpenItinerary}
          />
        )}
        <IconButton
          label={tCommon('share')}
          icon="share-variant-outline"
          variant="filled"
          onPress={() => share(joinParts([item.title, item.address, item.sourceUrl], '\n'))}
        />
      </Row>
    </Row>
  );
}
