import { useState } from 'react';
import type { Audience } from '@/api/audience.api';

function isSameAudience(first: Audience, second: Audience): boolean {
  return first.isEmployeesOnly === second.isEmployeesOnly && first.tagIds.join() === second.tagIds.join();
}

/**
 * Returns the function that gives an editor its audience fields to send. An audience that is still as `item` had it when
 * the editor opened is left out, so that saving cannot undo another admin's change.
 */
export function useAudienceChanges(item: Audience | undefined) {
  const [initialAudience] = useState(item);
  return function getAudienceChanges(audience: Audience): Partial<Audience> {
    return initialAudience && isSameAudience(initialAudience, audience) ? {} : audience;
  };
}
