import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CourseProblem, ProblemTarget } from '../draft/problems';

const MAX_SHOWN_PROBLEM_COUNT = 20;

export interface ProblemsSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  problems: CourseProblem[];
  isPublishing: boolean;
  onOpenProblem: (target: ProblemTarget) => void;
}

export function ProblemsSheet({ problems, isPublishing, onOpenProblem, ...sheetProps }: ProblemsSheetProps) {
  const { t } = useTranslation();
  const hiddenCount = problems.length - MAX_SHOWN_PROBLEM_COUNT;
  return (
    <Sheet
      {...sheetProps}
      title={t(`courseAdmin.publish.${isPublishing ? 'blockedTitle' : 'unsavableTitle'}`)}
    >
      <Text tone="secondary">{t('courseAdmin.publish.problemCount', { count: problems.length })}</Text>
      <RowGroup>
        {problems.slice(0, MAX_SHOWN_PROBLEM_COUNT).map(({ message, location, target }, index) => (
          <ListRow
            key={index}
            icon="alert"
            tone="warning"
            title={message}
            subtitle={location}
            onPress={() => onOpenProblem(target)}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Text tone="muted" isCentered>
          {t('courseAdmin.publish.moreProblems', { count: hiddenCount })}
        </Text>
      )}
    </Sheet>
  );
}
