import { useState } from 'react';
import type { Audience } from '@/api/audience.api';

/**
 * Returns the function that omits the fields which still equal `initialFields` of the first render, so that a save
 * cannot undo another admin's change. The fields of the audience, and of each of `fieldGroups`, stay together.
 */
export function useChangedFields<Fields extends Partial<Audience>>(
  initialFields: Fields,
  fieldGroups: NoInfer<keyof Fields>[][] = [],
) {
  const [openedFields] = useState(initialFields);
  const allGroups: (keyof Fields)[][] = [['tagIds', 'isEmployeesOnly'], ...fieldGroups];

  return function getChangedFields(fields: Fields): Partial<Fields> {
    const isChanged = (name: keyof Fields) =>
      JSON.stringify(fields[name]) !== JSON.stringify(openedFields[name]);
    const changedFields: Partial<Fields> = {};
    for (const name in fields) {
      const groupNames = allGroups.find((names) => names.includes(name)) ?? [name];
      if (groupNames.some(isChanged)) {
        changedFields[name] = fields[name];
      }
    }
    return changedFields;
  };
}
