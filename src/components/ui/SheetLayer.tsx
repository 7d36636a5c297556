import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Mounted beside the screens while a sheet is presented. As a modal view it keeps VoiceOver out of them. */
export function SheetContainer({ children }: PropsWithChildren) {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

/** Draws sheets above `children`. Android has no modal views, so an open sheet hides `children` from TalkBack. */
export function SheetLayer({ children }: PropsWithChildren) {
  const hasOpenSheet = useOpenSheetCount((count) => count > 0);
  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  screens: { flex: 1 },
});
