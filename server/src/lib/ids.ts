import { monotonicFactory } from 'ulid';

/** Returns a ULID. Ids from one process increase, also within one millisecond. */
export const createId: () => string = monotonicFactory();
