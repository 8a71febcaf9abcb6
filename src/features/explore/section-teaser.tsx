import type { ReactNode } from 'react';

import { Poster } from '@/features/content/poster';
import { Icon } from '@/ui/icon';
import { CARD_PROPS, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';

type Props = {
  text: string;
  /** Selects the bundled poster. */
  category: string;
  onPress: () => void;
};

/** Leads to a section while it has no items to show. */
export function SectionTeaser({ text, category, onPress }: Props): ReactNode {
  return (
    <Touchable
      {...CARD_PROPS}
      label={text}
      flexDirection="row"
      alignItems="center"
      gap="m"
      marginHorizontal="l"
      paddingRight="s"
      onPress={onPress}
    >
      <Poster
        image={undefined}
        category={category}
        size="thumbnail"
        width={104}
        minHeight={104}
        alignSelf="stretch"
      />
      <Text variant="listHeadline" flex={1} paddingVertical="m">
        {text}
      </Text>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}
