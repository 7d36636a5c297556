import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { spacing } from '@/theme/tokens';
import { useScreenInsets } from './screen-insets';
import { useRefreshControl, type RefreshableQuery } from './use-refresh';

export interface ScrollContentProps {
  children: ReactNode;
  /** Forms use `lg`. */
  gap?: keyof typeof spacing;
  /** Reloaded by a pull, and when the screen regains focus. */
  queries?: RefreshableQuery[];
  /** The height below the focused input that also stays above the keyboard. */
  spaceBelowInput?: number;
}

/** A screen's scrolling body. It keeps the focused input above the keyboard and the footer. */
export function ScrollContent({
  children,
  gap = 'md',
  queries = [],
  spaceBelowInput = spacing.xxl,
}: ScrollContentProps) {
  const insets = useScreenInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={insets.keyboardOffset + spaceBelowInput}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={useRefreshControl(queries)}
      contentContainerStyle={{
        flexGrow: 1,
        gap: spacing[gap],
        paddingHorizontal: spacing.lg,
        // The inset includes the default gap below the header.
        paddingTop: insets.top + Math.max(spacing[gap] - spacing.md, 0),
        paddingBottom: insets.bottom,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
