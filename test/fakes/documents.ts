import type { Documents } from '@/services/documents';

export function createFakeDocuments() {
  return {
    pickDocuments: jest.fn().mockResolvedValue([]),
    openRemoteDocument: jest.fn().mockResolvedValue(undefined),
    openLocalDocument: jest.fn().mockResolvedValue(undefined),
  } satisfies Documents;
}
