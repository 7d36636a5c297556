import { useTranslation } from 'react-i18next';
import type { Poll } from '@/api/polls.api';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/lib/format';
import { formatClosingTime, formatVoteCount } from '../format';
import { useReloadAtClosingTime } from '../queries';
import { PollBallot } from './PollBallot';
import { PollResults } from './PollResults';

/** It holds the member's selection, so a list that recycles cells must key it by the poll's id. */
export function PollCard({ poll }: { poll: Poll }) {
  const { t } = useTranslation();
  useReloadAtClosingTime(poll);

  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Chip tone={poll.isClosed ? 'secondary' : 'accent'} icon="stats-chart" label={t('polls.title')} />
        <Text variant="caption" tone="muted">
          {formatClosingTime(poll)}
        </Text>
      </Row>
      <Text role="heading" variant="cardTitle">
        {poll.question}
      </Text>
      {poll.voteCount === undefined ? (
        <PollBallot poll={poll} />
      ) : (
        <>
          <PollResults options={poll.options} votedOptionId={poll.votedOptionId} />
          <Text variant="caption" tone="muted">
            {joinCaption([
              formatVoteCount(poll.voteCount),
              poll.votedOptionId && t('polls.youVoted'),
              poll.isClosed && t('polls.finalResults'),
            ])}
          </Text>
        </>
      )}
    </Card>
  );
}
