import type { ReactNode } from 'react';

import { StationRow } from '@/features/stations/station-row';
import { ListRow } from '@/ui/list-row';

import type { EndpointMatch } from './use-endpoint-search';

const PLACE_ICONS = {
  address: 'home-outline',
  street: 'road-variant',
  place: 'map-marker-outline',
} as const;

export function EndpointRow({
  match,
  onPress,
}: {
  match: EndpointMatch;
  onPress: () => void;
}): ReactNode {
  return match.kind === 'stop' ? (
    <StationRow station={match} icon="train" onPress={onPress} />
  ) : (
    <ListRow
      title={match.name}
      subtitle={match.area}
      icon={PLACE_ICONS[match.kind]}
      trailing={null}
      onPress={onPress}
    />
  );
}
