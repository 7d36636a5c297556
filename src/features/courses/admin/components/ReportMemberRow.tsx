import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseReport, ReportMember } from '@/api/admin-courses.api';
import { Avatar } from '@/components/media/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate, formatTimeAgo, joinCaption } from '@/lib/format';
import { REPORT_STATE_TONES, ReportStateChip } from './ReportStateChip';

export interface ReportMemberRowProps {
  member: ReportMember;
  quizzes: CourseReport['quizzes'];
}

function QuizScoreRow({
  title,
  quizScore,
}: {
  title: string;
  quizScore?: ReportMember['quizScores'][number];
}) {
  const { t } = useTranslation();
  if (!quizScore) {
    return <ListRow icon="help" tone="muted" title={title} subtitle={t('courseAdmin.report.notTaken')} />;
  }
  const { isPassed, attempts, score } = quizScore;
  return (
    <ListRow
      icon={isPassed ? 'checkmark' : 'close'}
      tone={isPassed ? 'success' : 'warning'}
      title={title}
      subtitle={joinCaption([
        t(isPassed ? 'courseAdmin.report.passed' : 'courseAdmin.report.notPassed'),
        t('courseAdmin.report.attemptCount', { count: attempts }),
      ])}
      trailing={<Text variant="section">{t('common.percent', { value: score })}</Text>}
    />
  );
}

function MemberResults({ member, quizzes }: ReportMemberRowProps) {
  const { t } = useTranslation();
  const { state, percent, completedAt, dueAt, lastActivityAt, certificateCode } = member;
  const captionParts = completedAt
    ? [
        t('courseAdmin.report.finishedOn', { date: formatDate(completedAt) }),
        t('courseAdmin.report.certificate', { code: certificateCode }),
      ]
    : [
        dueAt && t('courseAdmin.report.dueOn', { date: formatDate(dueAt) }),
        lastActivityAt && t('courseAdmin.report.lastActive', { time: formatTimeAgo(lastActivityAt) }),
      ];
  const caption = joinCaption(captionParts);

  return (
    <>
      <Card>
        <Row justify="space-between" isWrapping>
          <Text variant="cardTitle">{t('courseAdmin.report.percentDone', { percent })}</Text>
          <ReportStateChip state={state} />
        </Row>
        <ProgressBar percent={percent} label={t('courses.progress')} tone={REPORT_STATE_TONES[state]} />
        {caption ? (
          <Text selectable variant="caption" tone="secondary">
            {caption}
          </Text>
        ) : null}
      </Card>
      {quizzes.length > 0 && (
        <>
          <SectionHeader title={t('courseAdmin.report.bestScores')} />
          <RowGroup>
            {quizzes.map(({ id, moduleTitle }) => (
              <QuizScoreRow
                key={id}
                title={moduleTitle}
                quizScore={member.quizScores.find(({ quizId }) => quizId === id)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export function ReportMemberRow({ member, quizzes }: ReportMemberRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { name, percent, completedAt, dueAt, lastActivityAt, averageQuizScore } = member;
  const subtitle = joinCaption([
    completedAt && formatDate(completedAt),
    !completedAt && lastActivityAt && t('courseAdmin.report.percentDone', { percent }),
    !completedAt && !lastActivityAt && dueAt && t('courseAdmin.report.dueOn', { date: formatDate(dueAt) }),
    averageQuizScore !== null && t('courseAdmin.report.score', { score: averageQuizScore }),
    member.kind === 'partner' && t('common.kinds.partner'),
  ]);

  return (
    <>
      <ListRow
        leading={<Avatar person={member} />}
        title={name}
        subtitle={subtitle}
        trailing={<ReportStateChip state={member.state} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={name}>
        <MemberResults member={member} quizzes={quizzes} />
      </Sheet>
    </>
  );
}
