import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useExport } from '@/features/exports/use-export';

const STEPS = [
  { name: 'choose', icon: 'document-text' },
  { name: 'check', icon: 'eye' },
  { name: 'invite', icon: 'mail' },
] as const;

export function ImportIntroduction() {
  const { t } = useTranslation();
  const templateExport = useExport();
  return (
    <Card>
      {STEPS.map(({ name, icon }) => (
        <Row key={name} align="flex-start">
          <IconCircle name={icon} />
          <Column gap="none" isFlexible>
            <Text variant="label">{t(`imports.steps.${name}.title`)}</Text>
            <Text variant="caption" tone="muted">
              {t(`imports.steps.${name}.message`)}
            </Text>
          </Column>
        </Row>
      ))}
      <Button
        isCompact
        variant="secondary"
        icon="download-outline"
        label={t('imports.getTemplate')}
        isLoading={templateExport.isPending}
        onPress={() => templateExport.submitRequest({ kind: 'import_template' })}
      />
    </Card>
  );
}
