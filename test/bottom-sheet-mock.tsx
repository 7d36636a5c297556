import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

export { Fragment as BottomSheetModalProvider } from 'react';
export { ScrollView as BottomSheetScrollView, View as BottomSheetBackdrop } from 'react-native';

interface BottomSheetModalProps {
  ref: Ref<{ present(): void; dismiss(): void }>;
  children: ReactNode;
}

/** The library's own mock always renders its content. This one does so only while it is presented. */
export function BottomSheetModal({ ref, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}
