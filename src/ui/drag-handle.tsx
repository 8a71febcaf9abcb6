import type { ReactNode } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';

import { IconButton } from './button';

type Props = {
  name: string;
  index: number;
  itemCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
};

/** Starts a drag inside a ReorderableList. Screen readers get Move up and Move down instead. */
export function DragHandle({ name, index, itemCount, onMove }: Props): ReactNode {
  const t = useStrings(commonStrings);
  const startDrag = useReorderableDrag();
  const actions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('moveUp') }] : []),
    ...(index < itemCount - 1 ? [{ name: 'moveDown', label: t('moveDown') }] : []),
  ];
  return (
    <IconButton
      label={t('reorder', { name })}
      icon="drag-horizontal-variant"
      color="textMuted"
      onPressIn={startDrag}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
      }
    />
  );
}
