import { useState } from 'react';
import type { QuizQuestion } from '@/api/courses.api';

/** Holds the member's choices. One whose text an admin has since changed or moved counts as unanswered. */
export function useQuizAnswers(questions: QuizQuestion[]) {
  const [selections, setSelections] = useState<Record<string, { index: number; text: string | undefined }>>(
    {},
  );

  function getChoiceIndex({ id, choices }: QuizQuestion): number | undefined {
    const selection = selections[id];
    return selection && choices[selection.index] === selection.text ? selection.index : undefined;
  }

  return {
    answers: questions.flatMap((question) => {
      const choiceIndex = getChoiceIndex(question);
      return choiceIndex === undefined ? [] : [{ questionId: question.id, choiceIndex }];
    }),
    getChoiceIndex,
    selectChoice: ({ id, choices }: QuizQuestion, index: number) =>
      setSelections((current) => ({ ...current, [id]: { index, text: choices[index] } })),
  };
}
