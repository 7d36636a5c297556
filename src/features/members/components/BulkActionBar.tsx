import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentUser } from '@/stores/current-user';
import { useColors } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme/tokens';
import type { BulkActions } from '../use-bulk-actions';

const ICON_SIZE = 22;

const ADMIN_ACTIONS = [
  { name: 'addTag', icon: 'pricetag', tone: 'accent' },
  { name: 'removeTag', icon: 'remove-circle', tone: 'accent' },
] as const;

const SUPERADMIN_ACTIONS = [
  ...ADMIN_ACTIONS,
  { name: 'invite', icon: 'paper-plane', tone: 'accent' },
  { name: 'deactivate', icon: 'ban', tone: 'danger' },
] as const;

export function BulkActionBar({ actions }: { actions: BulkActions }) {
  const { t } = useTranslation();
  const colors = useColors();
  const allowedActions = useCurrentUser().role === 'superadmin' ? SUPERADMIN_ACTIONS : ADMIN_ACTIONS;
  const isDisabled = actions.selectedCount === 0 || actions.pendingActionName !== undefined;
  return (
    <Glass style={styles.bar}>
      {allowedActions.map(({ name, icon, tone }) => (
        <Touchable
          key={name}
          aria-label={t(`members.bulk.${name}.label`)}
          aria-busy={name === actions.pendingActionName}
          disabled={isDisabled}
          onPress={() => actions.startAction(name)}
          style={styles.action}
        >
          {name === actions.pendingActionName ? (
            <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
          ) : (
            <Icon name={icon} size={ICON_SIZE} tone={isDisabled ? 'muted' : tone} />
          )}
          <Text
            variant="chip"
            tone={isDisabled ? 'muted' : 'text'}
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {t(`members.bulk.${name}.label`)}
          </Text>
        </Touchable>
      ))}
    </Glass>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 64 },
  spinner: { height: ICON_SIZE },
});
