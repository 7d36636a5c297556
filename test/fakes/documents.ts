import type { Documents } from '@/services/documents';

export function createFakeDocuments() {
  return { openRemoteDocument: jest.fn() } satisfies Documents;
}
