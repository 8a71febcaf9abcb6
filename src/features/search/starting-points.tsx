import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { Button } from '@/ui/button';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Box, Row } from '@/ui/primitives';
import { SectionHeader } from '@/ui/section-header';

import { searchStrings } from './search.i18n';

const SECTIONS = [
  { name: 'Weekend', icon: 'calendar-star' },
  { name: 'Nearby', icon: 'map-marker-radius-outline' },
  { name: 'History', icon: 'book-open-variant' },
  { name: 'Itineraries', icon: 'map-marker-path' },
  { name: 'Essentials', icon: 'lifebuoy' },
  { name: 'StationSearch', icon: 'train' },
] as const;

type Props = {
  onSearch: (query: string) => void;
  onOpenSection: (name: (typeof SECTIONS)[number]['name']) => void;
};

/** Example queries and the main sections, for an empty search field. */
export function StartingPoints({ onSearch, onOpenSection }: Props): ReactNode {
  const t = useStrings(searchStrings);
  return (
    <Box paddingHorizontal="l" paddingBottom="l">
      <SectionHeader title={t('suggestionsTitle')} />
      <Row flexWrap="wrap" gap="s">
        {t('suggestions')
          .split(', ')
          .map((query) => (
            <Button
              key={query}
              label={query}
              icon="magnify"
              variant="secondary"
              size="small"
              borderRadius="full"
              backgroundColor="accentSurface"
              onPress={() => onSearch(query)}
            />
          ))}
      </Row>
      <SectionHeader title={t('browse')} marginTop="l" />
      <ListGroup>
        {SECTIONS.map(({ name, icon }) => (
          <ListRow key={name} title={t(name)} icon={icon} onPress={() => onOpenSection(name)} />
        ))}
      </ListGroup>
    </Box>
  );
}
