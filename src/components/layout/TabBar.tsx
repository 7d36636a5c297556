import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glass } from '@/components/ui/Glass';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT, radii, sizes, spacing } from '@/theme/tokens';

export interface TabAppearance {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

export interface TabBarProps {
  tabs: (TabAppearance & { isSelected: boolean; onPress: () => void })[];
}

export function TabBar({ tabs }: TabBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Glass role="tablist" style={[styles.bar, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      {tabs.map(({ label, icon, selectedIcon, isSelected, onPress }) => (
        <Touchable
          key={label}
          role="tab"
          aria-label={label}
          aria-selected={isSelected}
          onPress={onPress}
          style={[styles.tab, isSelected && styles.selectedTab]}
        >
          <Icon
            name={isSelected ? selectedIcon : icon}
            size={21}
            tone={isSelected ? 'onFill' : 'secondary'}
          />
          <Text
            variant="chip"
            tone={isSelected ? 'onFill' : 'secondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Glass>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: 6,
  },
  // Each tab follows its label, so that a long one stays inside the selected pill.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
  },
  label: { minWidth: 36, textAlign: 'center' },
  selectedTab: { backgroundColor: colors.primary },
}));
