import { Portal } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';

/** Unlike the library's own mock, renders its children through a portal and only while presented. */
export function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}
