import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportRow } from '@/api/imports.api';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { describeChanges, describeProblem } from '../descriptions';

function ChangeRow({ label, from, to }: ReturnType<typeof describeChanges>[number]) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" align="flex-start" isStackedForLargeText>
      <Text variant="caption" tone="muted" style={styles.label}>
        {label}
      </Text>
      <Row gap="none" isFlexible isWrapping style={styles.values}>
        {from !== null && (
          <Text variant="caption" tone="muted" style={styles.value}>
            {t('imports.rows.previousValue', { value: from })}
          </Text>
        )}
        <Text variant="caption" style={styles.value}>
          {to}
        </Text>
      </Row>
    </Row>
  );
}

export function ImportRowView({ row }: { row: ImportRow }) {
  const { t } = useTranslation();
  const { lineNumber, name, email, isDeactivated, problems, changes } = row;
  const chips = [
    ...changes.addedTags.map((tag) => (
      <Chip
        key={`${tag.dimension}:${tag.name}`}
        tone="success"
        label={t('imports.rows.addedTag', { name: tag.name })}
      />
    )),
    ...changes.removedTags.map((tag) => (
      <Chip key={tag.id} tone="danger" label={t('imports.rows.removedTag', { name: tag.name })} />
    )),
    isDeactivated && <Chip key="deactivated" tone="warning" label={t('imports.rows.staysDeactivated')} />,
  ].filter(Boolean);

  return (
    <Column gap="xs" style={styles.row}>
      <Column gap="none">
        <Row align="flex-start">
          <Text variant="label" style={styles.flexibleText}>
            {name ?? email ?? t('imports.rows.unnamed')}
          </Text>
          <Chip label={t('imports.rows.line', { lineNumber })} />
        </Row>
        {name && email ? (
          <Text variant="caption" tone="muted">
            {email}
          </Text>
        ) : null}
      </Column>
      {problems.map((problem, index) => (
        <Text key={index} tone="danger">
          {describeProblem(problem)}
        </Text>
      ))}
      {describeChanges(row).map((change) => (
        <ChangeRow key={change.label} {...change} />
      ))}
      {chips.length > 0 && (
        <Row gap="xs" isWrapping style={styles.chips}>
          {chips}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  label: { minWidth: 64 },
  values: { columnGap: spacing.xs },
  value: { maxWidth: '100%' },
  flexibleText: { flex: 1 },
  chips: { marginTop: spacing.xs },
});
