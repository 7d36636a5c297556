import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ExportSource } from '@/api/exports.api';
import { HeaderButton } from '@/components/layout/Header';
import { useColors } from '@/theme/theme';
import { useExport } from '../use-export';

export interface ExportButtonProps {
  /** What the screen lists, with its current filters. */
  source: ExportSource;
}

export function ExportButton({ source }: ExportButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { submitRequest, isPending } = useExport();
  return (
    <HeaderButton
      icon={isPending ? undefined : 'share-outline'}
      label={t(isPending ? 'csvExports.preparing' : 'csvExports.export')}
      onPress={() => submitRequest(source)}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors.text} />}
    </HeaderButton>
  );
}
