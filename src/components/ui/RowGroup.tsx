import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { spacing } from '@/theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. For a long list use `PagedList` with `isGrouped`. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={spacing.lg} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
