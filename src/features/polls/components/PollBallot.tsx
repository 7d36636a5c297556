import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Poll } from '@/api/polls.api';
import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCastVote } from '../queries';

/** A vote is final, so choosing an option only reveals the button that sends it. */
export function PollBallot({ poll }: { poll: Poll }) {
  const { t } = useTranslation();
  const [selectedOptionId, setSelectedOptionId] = useState<string>();
  const castVote = useCastVote(poll.id);
  // An admin may have replaced the options since the member chose.
  const selectedOption = poll.options.find((option) => option.id === selectedOptionId);

  return (
    <>
      <Column role="radiogroup" aria-label={poll.question} gap="sm">
        {poll.options.map((option) => (
          <OptionRow
            key={option.id}
            label={option.label}
            isSelected={option === selectedOption}
            isDisabled={castVote.isPending}
            onPress={() => setSelectedOptionId(option.id)}
          />
        ))}
      </Column>
      {selectedOption && (
        <Button
          label={poll.votePoints > 0 ? t('polls.voteForPoints', { count: poll.votePoints }) : t('polls.vote')}
          isLoading={castVote.isPending}
          onPress={() => castVote.submitRequest(selectedOption.id)}
        />
      )}
      <Text variant="caption" tone="muted" isCentered={Boolean(selectedOption)}>
        {t(selectedOption ? 'polls.finalHint' : 'polls.chooseHint')}
      </Text>
    </>
  );
}
