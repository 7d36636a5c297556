import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

export interface RetryTileProps {
  onRetry: () => void;
  /** Shows only the icon. */
  isCompact?: boolean;
}

/** Covers its parent after a picture or video failed to load. */
export function RetryTile({ onRetry, isCompact }: RetryTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('media.retry')}
      onPress={() => onRetry()}
      style={[styles.tile, !isCompact && styles.framedTile]}
    >
      <Icon name="refresh" size={22} tone="secondary" />
      {!isCompact && (
        <Text variant="caption" tone="secondary" isCentered>
          {t('media.retry')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  framedTile: {
    margin: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.glassBorder,
    backgroundColor: colors.surface,
  },
}));
