import { create } from 'zustand';
import type { LessonKind } from '@/api/courses.api';
import { createLesson, createQuestion, type CourseDraft, type CourseFields, type DraftModule } from './draft';
import { updateItem } from './list-edits';

interface OpenDraft {
  draft: CourseDraft;
  /** Counts the calls of `resetDraft`. A view that copies a value into its own state is keyed by it. */
  resetCount: number;
}

/** The draft of each mounted builder, by `builderId`. The builder's editors and previews are screens that share it. */
export const useOpenDrafts = create<Partial<Record<string, OpenDraft>>>(() => ({}));

export function openDraft(builderId: string, draft: CourseDraft): void {
  useOpenDrafts.setState({ [builderId]: { draft, resetCount: 0 } });
}

export function closeDraft(builderId: string): void {
  useOpenDrafts.setState({ [builderId]: undefined });
}

export function findOpenDraft(builderId: string): CourseDraft | undefined {
  return useOpenDrafts.getState()[builderId]?.draft;
}

export function listOpenDrafts(): CourseDraft[] {
  return Object.values(useOpenDrafts.getState()).flatMap((entry) => entry?.draft ?? []);
}

export function useOpenDraft(builderId: string): CourseDraft | undefined {
  return useOpenDrafts((state) => state[builderId]?.draft);
}

/** Does nothing once the builder has closed. */
function updateOpenDraft(builderId: string, getChanges: (current: OpenDraft) => Partial<OpenDraft>): void {
  const current = useOpenDrafts.getState()[builderId];
  if (current) {
    useOpenDrafts.setState({ [builderId]: { ...current, ...getChanges(current) } });
  }
}

/** For a draft with the content that the views already show, such as the result of a save. */
export function setDraft(builderId: string, draft: CourseDraft): void {
  updateOpenDraft(builderId, () => ({ draft }));
}

/** For a draft with other content, such as another admin's version. */
export function resetDraft(builderId: string, draft: CourseDraft): void {
  updateOpenDraft(builderId, ({ resetCount }) => ({ draft, resetCount: resetCount + 1 }));
}

export function updateFields(builderId: string, changes: Partial<CourseFields>): void {
  updateOpenDraft(builderId, ({ draft }) => ({
    draft: { ...draft, fields: { ...draft.fields, ...changes } },
  }));
}

export function updateModules(
  builderId: string,
  mapModules: (modules: DraftModule[]) => DraftModule[],
): void {
  updateFields(builderId, { modules: mapModules(findOpenDraft(builderId)?.fields.modules ?? []) });
}

export interface ModuleAddress {
  builderId: string;
  moduleId: string;
}

export function updateModule(
  { builderId, moduleId }: ModuleAddress,
  getChanges: (module: DraftModule) => Partial<DraftModule>,
): void {
  updateModules(builderId, (modules) => updateItem(modules, moduleId, getChanges));
}

/** Appends a blank lesson and returns its id. */
export function addLesson(address: ModuleAddress, kind: LessonKind): string {
  const lesson = createLesson(kind);
  updateModule(address, ({ lessons }) => ({ lessons: [...lessons, lesson] }));
  return lesson.id;
}

/** Appends a blank question and returns its id. */
export function addQuestion(address: ModuleAddress): string {
  const question = createQuestion();
  updateModule(address, ({ questions }) => ({ questions: [...questions, question] }));
  return question.id;
}

export function useDraftModule({ builderId, moduleId }: ModuleAddress) {
  const modules = useOpenDraft(builderId)?.fields.modules ?? [];
  const moduleIndex = modules.findIndex(({ id }) => id === moduleId);
  return { module: modules[moduleIndex], moduleNumber: moduleIndex + 1 };
}
