import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { LIMITS } from '@/api/limits';
import { confirmAudience } from '@/features/content/audience';
import { countCharacters } from '@/lib/text';
import { showToast } from '@/lib/toast';
import { confirmDiscard } from './confirmations';
import { buildCourseFields, createDraft, type CourseDraft } from './draft/draft';
import { findOpenDraft, resetDraft, updateFields } from './draft/open-drafts';
import { findCourseProblems, type CourseProblem, type ProblemTarget } from './draft/problems';
import { isConflictError, useSaveCourse, type SaveRequest } from './queries';
import { useCourseConflict } from './use-course-conflict';
import { useDraftUpload } from './use-draft-upload';

export type BuilderTab = 'details' | 'content';

/** The state and the actions of the builder's main screen. */
export function useCourseBuilder(builderId: string, draft: CourseDraft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { course, fields } = draft;
  const isPublished = course?.status === 'published';
  const [tab, setTab] = useState<BuilderTab>('details');
  const [openSheet, setOpenSheet] = useState<'problems' | 'publish' | 'conflict' | null>(null);
  const [lastCheck, setLastCheck] = useState<{ problems: CourseProblem[]; isPublishing: boolean }>();
  const conflict = useCourseConflict(builderId, draft);
  const coverUploads = useDraftUpload(fields.cover, (cover) => updateFields(builderId, { cover }));
  const saveCourse = useSaveCourse(builderId);

  /** Shows the draft's problems and returns false when the draft cannot be sent. */
  function checkDraft({ mustBeComplete = false, isPublishing = false }): boolean {
    Keyboard.dismiss();
    const problems = findCourseProblems(fields, mustBeComplete);
    if (problems.length > 0) {
      setLastCheck({ problems, isPublishing });
      setOpenSheet('problems');
      return false;
    }
    return coverUploads.checkComplete();
  }

  function checkNoConflict(): boolean {
    setOpenSheet(conflict ? 'conflict' : null);
    return !conflict;
  }

  function sendDraft(request: Partial<SaveRequest>, onSuccess: () => void) {
    // The admin may have typed while a confirmation was being prepared.
    const currentDraft = findOpenDraft(builderId) ?? draft;
    saveCourse.submitRequest(
      { draft: currentDraft, title: currentDraft.fields.title, ...request },
      {
        onSuccess,
        onError(error) {
          if (isConflictError(error)) {
            setOpenSheet('conflict');
          }
        },
      },
    );
  }

  return {
    tab,
    setTab,
    openSheet,
    lastCheck,
    conflict,
    coverUploads,
    isPublished,
    isSaving: saveCourse.isPending,
    isPublishing: saveCourse.isPending && saveCourse.variables?.status === 'published',
    closeSheet: () => setOpenSheet(null),
    reviewConflict: () => setOpenSheet('conflict'),

    /** Keeps the course's status, so a published course must stay complete. */
    async saveDraft() {
      const isSendable = checkNoConflict() && checkDraft({ mustBeComplete: isPublished });
      if (isSendable && (!isPublished || (await confirmAudience(fields.audience, course)))) {
        const isDraft = !course || course.status === 'draft';
        sendDraft({}, () =>
          showToast('success', t(isDraft ? 'courseAdmin.builder.draftSaved' : 'common.saved')),
        );
      }
    },

    reviewPublication() {
      if (checkNoConflict() && checkDraft({ mustBeComplete: true, isPublishing: true })) {
        setOpenSheet('publish');
      }
    },

    /** `PublishSheet` has already confirmed the audience. */
    publishCourse(shouldNotify: boolean) {
      setOpenSheet(null);
      sendDraft({ status: 'published', shouldNotify }, () => {
        showToast('success', t('courseAdmin.builder.published'));
        navigation.goBack();
      });
    },

    saveCopy() {
      setOpenSheet(null);
      const copyTitle = t('courseAdmin.conflict.copyTitle', { title: fields.title.trim() });
      const isRenamed = conflict?.latestCourse && countCharacters(copyTitle) <= LIMITS.titleLength;
      if (checkDraft({})) {
        sendDraft({ draft: { ...draft, course: null }, title: isRenamed ? copyTitle : fields.title }, () =>
          showToast('success', t('courseAdmin.builder.draftSaved')),
        );
      }
    },

    applyMerge(mergedDraft: CourseDraft) {
      setOpenSheet(null);
      resetDraft(builderId, mergedDraft);
      showToast('success', t('courseAdmin.conflict.merged'));
    },

    async discardChanges() {
      setOpenSheet(null);
      if (!(await confirmDiscard())) {
        return;
      }
      if (conflict?.latestCourse) {
        resetDraft(builderId, createDraft(conflict.latestCourse));
        return;
      }
      resetDraft(builderId, { ...draft, fields: buildCourseFields(course) });
      if (conflict) {
        navigation.goBack();
      }
    },

    openProblem(target: ProblemTarget) {
      setOpenSheet(null);
      setTab(target.kind === 'details' ? 'details' : 'content');
      if (target.kind === 'lesson') {
        navigation.navigate('LessonEditor', { builderId, ...target });
      } else if (target.kind === 'question') {
        navigation.navigate('QuestionEditor', { builderId, ...target });
      }
    },
  };
}
