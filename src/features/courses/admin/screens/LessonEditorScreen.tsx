import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '@/api/limits';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';
import { Header, HeaderButton } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { PictureField } from '@/features/media/components/PictureField';
import type { ScreenProps } from '@/lib/screen-types';
import { MarkdownField } from '../components/MarkdownField';
import { confirmRemoval } from '../confirmations';
import { isBlankLesson, type DraftLesson } from '../draft/draft';
import { removeItem, updateItem } from '../draft/list-edits';
import { updateModule, useDraftModule, type ModuleAddress } from '../draft/open-drafts';
import { findFieldError, findLessonProblems } from '../draft/problems';
import { useDraftUpload } from '../use-draft-upload';
import { useItemEditor } from '../use-item-editor';

interface LessonFormProps {
  address: ModuleAddress;
  lesson: DraftLesson;
  isNew: boolean;
  onRemove: () => void;
}

function LessonForm({ address, lesson, isNew, onRemove }: LessonFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind } = lesson;
  const uploads = useDraftUpload(lesson.media, (media) => updateLesson({ media }));
  const problems = findLessonProblems(lesson);
  const hasYoutubeUrl = lesson.youtubeUrl.trim() !== '';

  function updateLesson(changes: Partial<DraftLesson>) {
    updateModule(address, ({ lessons }) => ({ lessons: updateItem(lessons, id, () => changes) }));
  }

  async function deleteLesson() {
    if (await confirmRemoval(address.builderId, 'lesson')) {
      onRemove();
    }
  }

  return (
    <Screen
      header={
        <Header title={t(`courseAdmin.lesson.headers.${kind}`)}>
          <HeaderButton icon="trash-outline" label={t('courseAdmin.lesson.delete')} onPress={deleteLesson} />
        </Header>
      }
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScrollContent gap="lg">
        <TextField
          label={t('courseAdmin.lesson.title')}
          value={lesson.title}
          onChangeText={(title) => updateLesson({ title })}
          characterLimit={LIMITS.titleLength}
          error={findFieldError(problems, 'title', !isNew)}
        />
        {/* A video has one source, so filling in either hides the other. */}
        {kind !== 'text' && !hasYoutubeUrl && (
          <FieldFrame error={findFieldError(problems, 'fileId', !isNew && uploads.items.length === 0)}>
            <PictureField
              kind={kind}
              addLabel={t(kind === 'image' ? 'media.addPicture' : 'courseAdmin.lesson.uploadVideo')}
              uploads={uploads}
            />
          </FieldFrame>
        )}
        {kind === 'video' && uploads.items.length === 0 && (
          <TextField
            label={t('courseAdmin.lesson.youtubeUrl')}
            placeholder={t('courseAdmin.lesson.youtubePlaceholder')}
            value={lesson.youtubeUrl}
            onChangeText={(youtubeUrl) => updateLesson({ youtubeUrl })}
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
            error={findFieldError(problems, 'youtubeUrl', true)}
          />
        )}
        <MarkdownField
          label={t(`courseAdmin.lesson.${kind === 'text' ? 'text' : 'notes'}`)}
          placeholder={t(`courseAdmin.lesson.${kind === 'text' ? 'text' : 'notes'}Placeholder`)}
          value={lesson.content}
          onChangeText={(content) => updateLesson({ content })}
          characterLimit={LIMITS.lessonTextLength}
          error={findFieldError(problems, 'content', !isNew)}
          style={kind === 'text' ? styles.lessonText : styles.notes}
        />
      </ScrollContent>
    </Screen>
  );
}

export function LessonEditorScreen({ route: { params } }: ScreenProps<'LessonEditor'>) {
  const { lessonId, isNew = false } = params;
  const lesson = useDraftModule(params).module?.lessons.find(({ id }) => id === lessonId);

  function removeLesson() {
    updateModule(params, ({ lessons }) => ({ lessons: removeItem(lessons, lessonId) }));
  }

  useItemEditor({
    isPresent: lesson !== undefined,
    isNewAndBlank: isNew && lesson !== undefined && isBlankLesson(lesson),
    removeItem: removeLesson,
  });

  return lesson && <LessonForm address={params} lesson={lesson} isNew={isNew} onRemove={removeLesson} />;
}

const styles = StyleSheet.create({ lessonText: { minHeight: 260 }, notes: { minHeight: 130 } });
