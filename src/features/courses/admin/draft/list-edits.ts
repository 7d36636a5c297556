import { LIMITS } from '@/api/limits';
import type { DraftModule, DraftQuestion } from './draft';

/** -1 moves an item towards the start of its list, and 1 towards the end. */
export type MoveOffset = -1 | 1;

export function updateItem<Item extends { id: string }>(
  items: Item[],
  id: string,
  getChanges: (item: Item) => Partial<Item>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...getChanges(item) } : item));
}

export function removeItem<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function moveItem<Item extends { id: string }>(items: Item[], id: string, offset: MoveOffset): Item[] {
  const index = items.findIndex((item) => item.id === id);
  const item = items[index];
  if (!item || !items[index + offset]) {
    return items;
  }
  const movedItems = removeItem(items, id);
  movedItems.splice(index + offset, 0, item);
  return movedItems;
}

export function canReceiveLesson(module: DraftModule | undefined): module is DraftModule {
  return module !== undefined && module.lessons.length < LIMITS.lessonCount;
}

/** A lesson at the start or end of its module moves into the adjacent module. */
export function moveLesson(modules: DraftModule[], lessonId: string, offset: MoveOffset): DraftModule[] {
  const moduleIndex = modules.findIndex(({ lessons }) => lessons.some(({ id }) => id === lessonId));
  const module = modules[moduleIndex];
  const boundaryLesson = module?.lessons.at(offset === -1 ? 0 : -1);
  if (!module || !boundaryLesson) {
    return modules;
  }
  if (boundaryLesson.id !== lessonId) {
    return updateItem(modules, module.id, ({ lessons }) => ({
      lessons: moveItem(lessons, lessonId, offset),
    }));
  }

  const targetModule = modules[moduleIndex + offset];
  if (!canReceiveLesson(targetModule)) {
    return modules;
  }
  const modulesWithoutLesson = updateItem(modules, module.id, ({ lessons }) => ({
    lessons: removeItem(lessons, lessonId),
  }));
  return updateItem(modulesWithoutLesson, targetModule.id, ({ lessons }) => ({
    lessons: offset === -1 ? [...lessons, boundaryLesson] : [boundaryLesson, ...lessons],
  }));
}

/** `correctIndex` follows its choice, and becomes null when that choice is removed. */
export function removeChoice(question: DraftQuestion, choiceIndex: number): DraftQuestion {
  const { choices, correctIndex } = question;
  const shiftedIndex = correctIndex !== null && correctIndex > choiceIndex ? correctIndex - 1 : correctIndex;
  return {
    ...question,
    choices: choices.filter((_, index) => index !== choiceIndex),
    correctIndex: correctIndex === choiceIndex ? null : shiftedIndex,
  };
}
