import type { ReactNode } from 'react';
import type { Tag } from '@/api/tags.api';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { DIMENSION_APPEARANCE } from '../dimensions';

export interface TagChipsProps {
  tags: Tag[];
  /** Further chips after the tags. */
  children?: ReactNode;
}

export function TagChips({ tags, children }: TagChipsProps) {
  return (
    <Row gap="sm" isWrapping>
      {tags.map((tag) => (
        <Chip key={tag.id} label={tag.name} {...DIMENSION_APPEARANCE[tag.dimension]} />
      ))}
      {children}
    </Row>
  );
}
