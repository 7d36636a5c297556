import { LinearGradient } from 'expo-linear-gradient';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';
import { ScreenInsetsContext, TabBarHeightContext } from './screen-insets';

export interface ScreenProps {
  /** Floats over the content. */
  header?: ReactNode;
  /** The main action. It stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** A `ScrollContent` or a `PagedList`. */
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, header and footer. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const colors = useColors();
  const safeArea = useSafeAreaInsets();
  const tabBarHeight = use(TabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomFadeColors = [applyOpacity(colors.backgroundBottom, 0), colors.backgroundBottom] as const;
  const headerTop = safeArea.top + spacing.sm;
  const insets = {
    top: header ? headerTop + sizes.header + spacing.md : headerTop,
    bottom: footer ? spacing.lg : safeArea.bottom + tabBarHeight + spacing.xl,
    keyboardOffset: footer ? footerHeight - safeArea.bottom : 0,
  };

  return (
    <LinearGradient colors={[colors.backgroundTop, colors.backgroundBottom]} style={styles.screen}>
      {/* First in the tree, so that a screen reader starts with it. */}
      {header ? (
        <View style={[styles.header, { paddingTop: headerTop }]}>
          <LinearGradient
            colors={[colors.backgroundTop, applyOpacity(colors.backgroundTop, 0)]}
            locations={[0.55, 1]}
            style={styles.headerFade}
          />
          {header}
        </View>
      ) : null}
      <ScreenInsetsContext value={insets}>
        <View style={styles.screen}>{children}</View>
      </ScreenInsetsContext>
      {tabBarHeight > 0 && (
        <LinearGradient
          colors={bottomFadeColors}
          locations={[0, 0.7]}
          style={[styles.tabBarFade, { height: safeArea.bottom + tabBarHeight }]}
        />
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: safeArea.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: safeArea.bottom + spacing.sm }]}
          >
            <LinearGradient colors={bottomFadeColors} style={styles.footerFade} />
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  headerFade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tabBarFade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  footerFade: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -spacing.lg,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.backgroundBottom,
  },
}));
