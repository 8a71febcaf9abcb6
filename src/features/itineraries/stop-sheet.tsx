import type { ReactNode } from 'react';

import { commonStrings } from '@/i18n/common.i18n';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDuration } from '@/lib/format';
import { IconButton } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Divider, Row, Text } from '@/ui/primitives';
import { Sheet } from '@/ui/sheet';

import { itineraryStrings } from './itineraries.i18n';
import type { UserStop } from './itinerary';

/** The stays that the stepper offers, in minutes. */
const STAY_STEPS = [5, 10, 15, 20, 30, 45, 60, 75, 90, 120, 150, 180, 240, 300, 360, 480];

type Props = {
  stop: UserStop;
  onChangeStay: (stayMinutes: number) => void;
  /** Absent if the stop has no detail screen. */
  onOpenPlace?: () => void;
  onDirections: () => void;
  onRemove: () => void;
  onClose: () => void;
};

export function StopSheet(props: Props): ReactNode {
  const { stop, onChangeStay, onOpenPlace, onDirections, onRemove, onClose } = props;
  const t = useStrings(itineraryStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const shorterStay = STAY_STEPS.filter((minutes) => minutes < stop.stayMinutes).at(-1);
  const longerStay = STAY_STEPS.find((minutes) => minutes > stop.stayMinutes);

  return (
    <Sheet title={stop.name} onClose={onClose}>
      {stop.note ? (
        <Text variant="teaser" paddingHorizontal="l" paddingBottom="s">
          {stop.note}
        </Text>
      ) : null}
      <Row flexWrap="wrap" justifyContent="space-between" gap="s" padding="l" paddingTop="s">
        <Text>{t('stayLength')}</Text>
        <Row gap="xs">
          <IconButton
            label={t('shortenStay')}
            icon="minus"
            variant="filled"
            disabled={!shorterStay}
            onPress={() => shorterStay && onChangeStay(shorterStay)}
          />
          <Text variant="bodyStrong" textAlign="center" minWidth={112} aria-live="polite">
            {formatDuration(stop.stayMinutes, language)}
          </Text>
          <IconButton
            label={t('extendStay')}
            icon="plus"
            variant="filled"
            disabled={!longerStay}
            onPress={() => longerStay && onChangeStay(longerStay)}
          />
        </Row>
      </Row>
      <Divider />
      {onOpenPlace && (
        <ListRow title={t('showPlace')} icon="information-outline" onPress={onOpenPlace} />
      )}
      <ListRow title={tCommon('directions')} icon="directions" onPress={onDirections} />
      <ListRow
        title={t('removeStop')}
        icon="trash-can-outline"
        color="danger"
        trailing={null}
        onPress={onRemove}
      />
    </Sheet>
  );
}
