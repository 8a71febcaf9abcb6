import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';

import { SHEET_CHROME } from '../sheet-chrome';

type Props = {
  /** The resting height, in points. The sheet can be dragged up to `topInset`. */
  height: number;
  topInset: number;
  /** A BottomSheetScrollView or BottomSheetFlatList, and optionally a header before it. */
  children: ReactNode;
  ref?: Ref<BottomSheet>;
};

/** The permanent sheet below a full-bleed map. */
export function MapSheet({ height, topInset, children, ref }: Props): ReactNode {
  return (
    <BottomSheet
      {...SHEET_CHROME}
      ref={ref}
      snapPoints={[height, '100%']}
      topInset={topInset}
      enableDynamicSizing={false}
      animateOnMount={false}
    >
      {children}
    </BottomSheet>
  );
}
