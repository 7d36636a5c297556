import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LessonKind } from '@/api/courses.api';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { spacing } from '@/theme/tokens';
import { STEP_ICONS } from '../../steps';
import type { DraftModule } from '../draft/draft';
import { canReceiveLesson } from '../draft/list-edits';
import { addLesson, addQuestion, type ModuleAddress } from '../draft/open-drafts';

const LESSON_KINDS: LessonKind[] = ['text', 'image', 'video'];

export interface AddStepButtonsProps {
  address: ModuleAddress;
  module: DraftModule;
  moduleNumber: number;
}

export function AddStepButtons({ address, module, moduleNumber: number }: AddStepButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Row gap="sm" align="stretch" style={styles.buttons}>
      <Button
        isCompact
        isFlexible
        variant="secondary"
        icon="add"
        label={t('courseAdmin.module.addLesson')}
        accessibilityLabel={t('courseAdmin.module.addLessonLabel', { number })}
        isDisabled={!canReceiveLesson(module)}
        onPress={() => setIsSheetOpen(true)}
      />
      {module.questions.length === 0 && (
        <Button
          isCompact
          isFlexible
          variant="secondary"
          icon="add"
          label={t('courseAdmin.module.addQuiz')}
          accessibilityLabel={t('courseAdmin.module.addQuizLabel', { number })}
          onPress={() =>
            navigation.navigate('QuestionEditor', {
              ...address,
              questionId: addQuestion(address),
              isNew: true,
            })
          }
        />
      )}
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('courseAdmin.lesson.chooseKind')}
        actions={LESSON_KINDS.map((kind) => ({
          icon: STEP_ICONS[kind],
          label: t(`courses.lessonKinds.${kind}`),
          onPress: () =>
            navigation.navigate('LessonEditor', {
              ...address,
              lessonId: addLesson(address, kind),
              isNew: true,
            }),
        }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ buttons: { padding: spacing.lg, paddingTop: spacing.md } });
