import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TagReachTotals } from '@/api/insights.api';
import type { TagDimension } from '@/api/tags.api';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getReachTone } from '@/features/reach/reach-tone';
import { TAG_DIMENSIONS } from '@/features/tags/dimensions';
import { calculatePercent } from '@/lib/percent';
import { useIsTextLarge } from '@/theme/font-scale';

const COLLAPSED_TAG_COUNT = 5;

function ReachBar({ name, reachedMemberCount, memberCount }: TagReachTotals) {
  const { t } = useTranslation();
  const percent = calculatePercent(reachedMemberCount, memberCount);
  const isTextLarge = useIsTextLarge();
  const memberCounts = (
    <Text variant="caption" tone="muted">
      {t('insights.share', { part: reachedMemberCount, total: memberCount })}
    </Text>
  );
  return (
    <Column gap="xs">
      <Row gap="sm" align="baseline">
        <Text variant="caption" tone="secondary" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {!isTextLarge && memberCounts}
        <Text variant="label" style={styles.percent}>
          {t('common.percent', { value: percent })}
        </Text>
      </Row>
      <ProgressBar
        percent={percent}
        tone={getReachTone(percent)}
        label={t('insights.reach.barLabel', { name, part: reachedMemberCount, total: memberCount })}
      />
      {isTextLarge && memberCounts}
    </Column>
  );
}

export function ReachCard({ tags }: { tags: TagReachTotals[] }) {
  const { t } = useTranslation();
  const [chosenDimension, setChosenDimension] = useState<TagDimension>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const dimensions = TAG_DIMENSIONS.filter((option) => tags.some((tag) => tag.dimension === option));
  const dimension = dimensions.find((option) => option === chosenDimension) ?? dimensions[0];

  if (!dimension) {
    return (
      <Card>
        <SectionHeader variant="cardTitle" title={t('insights.reach.emptyTitle')} />
        <Text tone="secondary">{t('insights.reach.emptyMessage')}</Text>
      </Card>
    );
  }

  // The least reached come first, so the collapsed card never hides a team that needs attention.
  const dimensionTags = tags
    .filter((tag) => tag.dimension === dimension)
    .sort(
      (first, second) =>
        first.reachedMemberCount / first.memberCount - second.reachedMemberCount / second.memberCount,
    );
  const changeAction = {
    label: t('insights.reach.change'),
    accessibilityLabel: t('insights.reach.changeLabel'),
    onPress: () => setIsPickerOpen(true),
  };

  function chooseDimension(option: TagDimension) {
    setChosenDimension(option);
    setIsPickerOpen(false);
  }

  return (
    <Card>
      <SectionHeader
        variant="cardTitle"
        title={t(`insights.reach.titles.${dimension}`)}
        action={dimensions.length > 1 ? changeAction : undefined}
      />
      {(isExpanded ? dimensionTags : dimensionTags.slice(0, COLLAPSED_TAG_COUNT)).map((tag) => (
        <ReachBar key={tag.id} {...tag} />
      ))}
      <Text variant="caption" tone="muted">
        {t('insights.reach.explanation')}
      </Text>
      {dimensionTags.length > COLLAPSED_TAG_COUNT && (
        <Button
          isCompact
          variant="secondary"
          label={
            isExpanded
              ? t('insights.reach.showFewer')
              : t('insights.reach.showAll', { count: dimensionTags.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('insights.reach.pickerTitle')}
      >
        <Column gap="sm" role="radiogroup" aria-label={t('insights.reach.pickerTitle')}>
          {dimensions.map((option) => (
            <OptionRow
              key={option}
              label={t(`tags.dimensions.${option}`)}
              isSelected={option === dimension}
              onPress={() => chooseDimension(option)}
            />
          ))}
        </Column>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  percent: { flexShrink: 0, minWidth: 40, fontSize: 13, textAlign: 'right' },
});
