import type { ReactNode } from 'react';

import { useLocation } from '@/features/location/use-location';
import { useStrings } from '@/i18n/i18n';
import { hasPosition } from '@/lib/geo';
import { Icon } from '@/ui/icon';

import { getDistanceFromUser } from './content-distance';
import { getContentPinStyle } from './content-pins';
import { ContentRow } from './content-row';
import type { ContentSummary } from './content-summary';
import { contentStrings } from './content.i18n';
import { PreviewMap, type PreviewMapOptions } from './preview-map';

type Props = PreviewMapOptions & {
  /** Items without a position are left out. */
  items: ContentSummary[];
  onOpen: (item: ContentSummary) => void;
};

export function ContentMap({ items, onOpen, ...options }: Props): ReactNode {
  const t = useStrings(contentStrings);
  const { position } = useLocation();
  const pins = items.filter(hasPosition).map((item) => ({
    id: item.id,
    name: item.title,
    position: { lat: item.lat, lng: item.lng },
    pinStyle: getContentPinStyle(item),
    item,
  }));
  return (
    <PreviewMap
      {...options}
      label={t('map')}
      pins={pins}
      renderPreview={({ item }) => (
        <ContentRow
          item={item}
          distanceMeters={getDistanceFromUser(item, position)}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          onPress={() => onOpen(item)}
        />
      )}
    />
  );
}
