import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';

import { IconButton } from './button';
import { Row } from './primitives';

/** The space that the header covers below the status bar. */
export const FLOATING_HEADER_HEIGHT = 56;

type Props = { onBack: () => void; children?: ReactNode };

/** The back button and actions of a screen whose map or image fills the top edge. */
export function FloatingHeader({ onBack, children }: Props): ReactNode {
  const t = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  return (
    <Row
      position="absolute"
      top={insets.top + 12}
      left={16}
      right={16}
      justifyContent="space-between"
      pointerEvents="box-none"
    >
      <IconButton label={t('back')} icon="chevron-left" variant="floating" onPress={onBack} />
      <Row gap="s">{children}</Row>
    </Row>
  );
}
