import type { AdminCourse } from '@/api/admin-courses.api';
import {
  buildCourseFields,
  isSameContent,
  listItemIds,
  type CourseDraft,
  type CourseFields,
  type DraftModule,
} from './draft';

/** One value in the version that both admins started from, in this phone's draft, and on the server now. */
interface Versions<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

class MergeConflictError extends Error {}

function mapVersions<Value, Part>(
  versions: Versions<Value>,
  getPart: (value: Value) => Part,
): Versions<Part> {
  return { base: getPart(versions.base), local: getPart(versions.local), remote: getPart(versions.remote) };
}

function mergeValue<Value>({ base, local, remote }: Versions<Value>): Value {
  if (isSameContent(local, base) || isSameContent(local, remote)) {
    return remote;
  }
  if (isSameContent(remote, base)) {
    return local;
  }
  throw new MergeConflictError('local and remote both differ from base');
}

function mergeField<Value, Name extends keyof Value>(versions: Versions<Value>, name: Name): Value[Name] {
  return mergeValue(mapVersions(versions, (value) => value[name]));
}

/** Only one side may add, remove or reorder items. An item that one side removed must be unchanged on the other. */
function mergeList<Item extends { id: string }>(
  lists: Versions<Item[]>,
  mergeItem: (versions: Versions<Item>) => Item = mergeValue,
): Item[] {
  const ids = mapVersions(lists, (items) => items.map(({ id }) => id));
  const mergedIds = mergeValue(ids);
  return [...new Set([...mergedIds, ...ids.base])].flatMap((id) => {
    const versions = mapVersions(lists, (items) => items.find((item) => item.id === id));
    const { base, local, remote } = versions;
    return (base && local && remote ? mergeItem({ base, local, remote }) : mergeValue(versions)) ?? [];
  });
}

function mergeModule(modules: Versions<DraftModule>): DraftModule {
  return {
    id: modules.base.id,
    title: mergeField(modules, 'title'),
    lessons: mergeList(mapVersions(modules, ({ lessons }) => lessons)),
    questions: mergeList(mapVersions(modules, ({ questions }) => questions)),
  };
}

function mergeCourseFields(versions: Versions<CourseFields>): CourseFields {
  const fields = {
    title: mergeField(versions, 'title'),
    description: mergeField(versions, 'description'),
    cover: mergeField(versions, 'cover'),
    audience: mergeField(versions, 'audience'),
    passScore: mergeField(versions, 'passScore'),
    dueDayCount: mergeField(versions, 'dueDayCount'),
    modules: mergeList(
      mapVersions(versions, ({ modules }) => modules),
      mergeModule,
    ),
  };
  const itemIds = listItemIds(fields);
  if (new Set(itemIds).size < itemIds.length) {
    throw new MergeConflictError('local and remote moved one lesson to different modules');
  }
  return fields;
}

/** Applies the draft's edits to `latestCourse` in a three-way merge. Returns null when the edits overlap. */
export function mergeDraft(draft: CourseDraft, latestCourse: AdminCourse): CourseDraft | null {
  try {
    const fields = mergeCourseFields({
      base: buildCourseFields(draft.course),
      local: draft.fields,
      remote: buildCourseFields(latestCourse),
    });
    return { id: draft.id, course: latestCourse, fields };
  } catch (error) {
    if (error instanceof MergeConflictError) {
      return null;
    }
    throw error;
  }
}
