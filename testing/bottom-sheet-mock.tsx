import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle } from 'react';

/** The library's own mock renders a modal in place; the real one renders it above the app. */
function BottomSheetModal({ ref, children }) {
  useImperativeHandle(ref, () => ({ present: () => undefined }));
  return <Portal>{children}</Portal>;
}

module.exports = {
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
