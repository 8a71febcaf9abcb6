import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';

import { IconButton } from './button';
import { Box, Row, Text } from './primitives';
import { SHEET_CHROME } from './sheet-chrome';

const MAX_HEIGHT_FRACTION = 0.88;

const useOpenSheetCount = create(() => 0);

/** Hides the app from screen readers while a sheet is open: `aria-modal` covers only siblings. */
export function BehindSheets({ children }: { children: ReactNode }): ReactNode {
  return (
    <Box flex={1} collapsable={false} aria-hidden={useOpenSheetCount() > 0}>
      {children}
    </Box>
  );
}

/** Hidden from screen readers, which use the Close button. */
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const t = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    modalRef.current?.present();
    useOpenSheetCount.setState((count) => count + 1);
    return () => {
      isMounted.current = false;
      useOpenSheetCount.setState((count) => count - 1);
    };
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      {...SHEET_CHROME}
      ref={modalRef}
      backdropComponent={Backdrop}
      maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      // By default the sheet below would close, and unmount a sheet that was opened from it.
      stackBehavior="push"
      // An unmounted sheet still animates out; by then its owner may have opened another one.
      onDismiss={() => isMounted.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Box
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <Row paddingLeft="l" paddingRight="xs" justifyContent="space-between">
            <Text variant="headerTitle" role="heading" flexShrink={1} paddingVertical="s">
              {title}
            </Text>
            <IconButton label={t('close')} icon="close" color="textMuted" onPress={onClose} />
          </Row>
          {children}
        </Box>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
