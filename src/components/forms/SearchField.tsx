import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { createThemedStyles } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';
import { Input } from './Input';

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  shouldAutoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, shouldAutoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="search" size={18} tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={shouldAutoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
