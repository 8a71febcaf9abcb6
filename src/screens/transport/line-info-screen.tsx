import type { ReactNode } from 'react';

import type { StopLocation } from '@/api/types';
import { LineDetails, TripDetails } from '@/features/lines/line-details';
import { lineStrings } from '@/features/lines/lines.i18n';
import { toStopLocation } from '@/features/stations/station';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';

export function LineInfoScreen({ navigation, route }: ScreenProps<'LineInfo'>): ReactNode {
  const { line, boarding } = route.params;
  const t = useStrings(lineStrings);

  function openStation(station: StopLocation): void {
    navigation.push('StationBoard', { station: toStopLocation(station) });
  }

  return (
    <ScreenScrollView>
      <ScreenHeader title={t('line', { line: line.name })} />
      {boarding ? (
        <TripDetails line={line} boarding={boarding} onOpenStation={openStation} />
      ) : (
        <LineDetails line={line} onOpenStation={openStation} />
      )}
    </ScreenScrollView>
  );
}
