import { useTranslation } from 'react-i18next';
import type { QuizQuestion } from '@/api/courses.api';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export interface QuizQuestionCardProps {
  question: Pick<QuizQuestion, 'prompt' | 'choices'>;
  /** Counted from 1. */
  questionNumber: number;
  selectedIndex: number | undefined;
  onSelect: (choiceIndex: number) => void;
  isDisabled?: boolean;
}

export function QuizQuestionCard({
  question,
  questionNumber,
  selectedIndex,
  onSelect,
  isDisabled,
}: QuizQuestionCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="overline" tone="accent">
        {t('courses.quiz.question', { number: questionNumber })}
      </Text>
      <Text role="heading" variant="cardTitle">
        {question.prompt}
      </Text>
      <Column role="radiogroup" aria-label={question.prompt} gap="sm">
        {question.choices.map((choice, index) => (
          <OptionRow
            key={index}
            label={choice}
            isSelected={index === selectedIndex}
            isDisabled={isDisabled}
            onPress={() => onSelect(index)}
          />
        ))}
      </Column>
    </Card>
  );
}
