import { useTranslation } from 'react-i18next';
import type { MemberImport } from '@/api/imports.api';
import { Header, HeaderButton } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useImportReview } from '../use-import-review';
import { DateOrderCard } from './DateOrderCard';
import { PendingRequestCard } from './PendingRequestCard';
import { PreviewSummary } from './PreviewSummary';

export function ImportReview({ memberImport }: { memberImport: MemberImport }) {
  const { t } = useTranslation();
  const review = useImportReview(memberImport);
  const { ambiguousDate, rowCounts } = memberImport.preview;
  const rowCount = Object.values(rowCounts).reduce((sum, count) => sum + count, 0);

  return (
    <Screen
      header={
        <Header title={t('imports.preview.title')}>
          {!review.pendingRequestName && (
            <HeaderButton
              icon="trash-outline"
              label={t('imports.discard.label')}
              onPress={review.discardImport}
            />
          )}
        </Header>
      }
      footer={
        review.pendingRequestName ? (
          <PendingRequestCard title={t(`imports.pending.${review.pendingRequestName}`)} />
        ) : (
          <Button
            label={t(
              review.hasChanges || review.isDateOrderMissing
                ? 'imports.preview.apply'
                : 'imports.preview.nothingToApply',
            )}
            isDisabled={review.isDateOrderMissing || !review.hasChanges}
            onPress={review.confirmImport}
          />
        )
      }
    >
      <ScrollContent>
        <Card>
          <Row>
            <IconCircle name="document-text" size={48} />
            <Column gap="none" isFlexible>
              <Text role="heading" variant="section" numberOfLines={3}>
                {memberImport.fileName}
              </Text>
              <Text variant="caption" tone="secondary">
                {t('imports.preview.rowCount', { count: rowCount })}
              </Text>
            </Column>
          </Row>
        </Card>
        {ambiguousDate && (
          <DateOrderCard
            date={ambiguousDate}
            value={review.dateOrder}
            isDisabled={review.pendingRequestName !== undefined}
            onChange={review.setDateOrder}
          />
        )}
        {!review.isDateOrderMissing && (
          <PreviewSummary memberImport={memberImport} deactivationCount={review.deactivationCount} />
        )}
      </ScrollContent>
    </Screen>
  );
}
