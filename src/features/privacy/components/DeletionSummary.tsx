import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

export interface DeletionSummaryProps {
  picture: ReactNode;
  title: string;
  message: string;
  /** A button below the message. */
  children?: ReactNode;
}

function SummaryCard(props: { title: string; icon: IconName; tone: Tone; lines: string[] }) {
  return (
    <Card>
      <SectionHeader variant="cardTitle" title={props.title} />
      {props.lines.map((line) => (
        <Row key={line}>
          <Icon name={props.icon} tone={props.tone} />
          <Column isFlexible>
            <Text tone="secondary">{line}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

/** Says what deleting an account removes and what it leaves. */
export function DeletionSummary({ picture, title, message, children }: DeletionSummaryProps) {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="sm" align="center" style={styles.heading}>
        {picture}
        <Text role="heading" variant="title" isCentered numberOfLines={4} style={styles.title}>
          {title}
        </Text>
        <Text tone="secondary" isCentered>
          {message}
        </Text>
        {children}
      </Column>
      <SummaryCard
        title={t('privacy.deletion.removedTitle')}
        icon="close-circle"
        tone="danger"
        lines={[
          t('privacy.deletion.removed.profile'),
          t('privacy.deletion.removed.activity'),
          t('privacy.deletion.removed.rewards'),
        ]}
      />
      <SummaryCard
        title={t('privacy.deletion.keptTitle')}
        icon="archive"
        tone="accent"
        lines={[t('privacy.deletion.kept.content'), t('privacy.deletion.kept.ledger')]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { alignSelf: 'stretch' },
});
