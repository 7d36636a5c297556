import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ImportOutcome, MemberImport } from '@/api/imports.api';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { DIMENSION_APPEARANCE } from '@/features/tags/dimensions';
import { OUTCOME_APPEARANCE } from '../descriptions';
import { CountRow } from './CountRow';

const OUTCOMES: ImportOutcome[] = ['create', 'update', 'unchanged', 'invalid'];

export interface PreviewSummaryProps {
  memberImport: MemberImport;
  deactivationCount: number;
}

export function PreviewSummary({
  memberImport: { id: importId, preview },
  deactivationCount,
}: PreviewSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rowCounts, deactivatedRowCount, missingMemberCount, newTags, columns, ignoredHeaders } = preview;

  function getSubtitle(outcome: ImportOutcome): string {
    return outcome === 'unchanged' && deactivatedRowCount > 0
      ? t('imports.preview.deactivatedRows', { count: deactivatedRowCount })
      : t(`imports.outcomes.${outcome}.subtitle`);
  }

  return (
    <>
      <RowGroup>
        {OUTCOMES.map((outcome) => (
          <CountRow
            key={outcome}
            {...OUTCOME_APPEARANCE[outcome]}
            title={t(`imports.outcomes.${outcome}.title`)}
            subtitle={getSubtitle(outcome)}
            count={rowCounts[outcome]}
            onPress={() => navigation.navigate('ImportRows', { importId, outcome })}
          />
        ))}
        <CountRow
          icon="person-remove"
          tone="warning"
          title={t('imports.missing.title')}
          subtitle={
            deactivationCount > 0
              ? t('imports.missing.deactivationCount', { count: deactivationCount })
              : t('imports.missing.subtitle')
          }
          count={missingMemberCount}
          onPress={() => navigation.navigate('MissingMembers', { importId })}
        />
      </RowGroup>

      {newTags.length > 0 && (
        <Card>
          <SectionHeader
            variant="cardTitle"
            title={t('imports.preview.newTags', { count: newTags.length })}
          />
          <Row gap="sm" isWrapping>
            {newTags.map(({ dimension, name }) => (
              <Chip key={`${dimension}:${name}`} label={name} {...DIMENSION_APPEARANCE[dimension]} />
            ))}
          </Row>
        </Card>
      )}

      <Card>
        <SectionHeader variant="cardTitle" title={t('imports.preview.columns')} />
        <Row gap="sm" isWrapping>
          {columns.map((column) => (
            <Chip key={column} icon="checkmark" label={t(`imports.columns.${column}`)} />
          ))}
        </Row>
        {ignoredHeaders.length > 0 && (
          <Text variant="caption" tone="warning">
            {t('imports.preview.ignoredColumns', { headers: ignoredHeaders.join(', ') })}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {t('imports.preview.columnsNote')}
        </Text>
      </Card>
    </>
  );
}
