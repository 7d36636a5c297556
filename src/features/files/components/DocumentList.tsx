import { RowGroup } from '@/components/ui/RowGroup';
import type { Document } from '../document';
import { DocumentRow } from './DocumentRow';

export function DocumentList({ documents }: { documents: Document[] }) {
  return (
    <RowGroup>
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </RowGroup>
  );
}
