import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ToastKind } from '@/lib/toast';
import type { Tone } from '@/theme/colors';
import { sizes, spacing } from '@/theme/tokens';
import { Glass } from './Glass';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function createToastRenderer(icon: IconName, tone: Tone): ToastConfig[string] {
  return function renderToast({ text1, isVisible }) {
    return (
      <Glass role="alert" aria-hidden={!isVisible} radius={22} style={styles.toast}>
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="label" style={styles.message}>
          {text1}
        </Text>
      </Glass>
    );
  };
}

const TOAST_CONFIG: Record<ToastKind, ToastConfig[string]> = {
  success: createToastRenderer('checkmark-circle', 'success'),
  error: createToastRenderer('alert-circle', 'danger'),
  offline: createToastRenderer('cloud-offline', 'warning'),
  points: createToastRenderer('sparkles', 'points'),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // Clear of the tab bar and of a screen's main action.
  const offset = sizes.tabBar + spacing.xl;
  return (
    // The library's own `avoidKeyboard` works only on iOS.
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + offset}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: '90%',
    paddingHorizontal: 18,
    paddingVertical: spacing.sm,
  },
  message: { flexShrink: 1 },
});
