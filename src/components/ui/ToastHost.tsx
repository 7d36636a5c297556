import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ToastKind } from '@/lib/toast';
import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';
import { Glass } from './Glass';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// Larger text would cover much of the screen below the header.
const MESSAGE_FONT_SCALE_LIMIT = 1.6;

interface ToastViewProps {
  icon: IconName;
  tone: Tone;
  message?: string;
  isVisible: boolean;
}

function ToastView({ icon, tone, message, isVisible }: ToastViewProps) {
  const borderColor = useColors()[tone];
  return (
    <Glass
      role="alert"
      aria-hidden={!isVisible}
      radius={sizes.header / 2}
      style={[styles.toast, { borderColor }]}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="label" maxFontSizeMultiplier={MESSAGE_FONT_SCALE_LIMIT} style={styles.message}>
        {message}
      </Text>
    </Glass>
  );
}

function createToastRenderer(icon: IconName, tone: Tone): ToastConfig[string] {
  return function renderToast({ text1, isVisible }) {
    return <ToastView icon={icon} tone={tone} message={text1} isVisible={isVisible} />;
  };
}

const TOAST_CONFIG: Record<ToastKind, ToastConfig[string]> = {
  success: createToastRenderer('checkmark-circle', 'success'),
  error: createToastRenderer('alert-circle', 'danger'),
  offline: createToastRenderer('cloud-offline', 'warning'),
  points: createToastRenderer('sparkles', 'points'),
};

/** A toast covers the header, where it hides no field or main action, and lets touches through. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      <Toast config={TOAST_CONFIG} position="top" topOffset={0} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    minHeight: sizes.header,
    marginHorizontal: spacing.lg,
    borderWidth: 1,
    paddingHorizontal: 18,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
