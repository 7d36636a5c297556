import { z } from 'zod';
import { idSchema, instantSchema } from '../lib/schemas.ts';
import { LIMITS } from '../limits.ts';

const DEFAULT_PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function definePage<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** The query of a list whose cursor holds the last row's sort values, as `cursorSchema` describes them. */
export function definePageQuery<Cursor extends z.ZodType>(cursorSchema: Cursor) {
  return z.object({
    cursor: z
      .string()
      .optional()
      .transform((cursor, refinement) => {
        if (!cursor) {
          return undefined;
        }
        const result = cursorSchema.safeParse(decodeCursor(cursor));
        if (!result.success) {
          refinement.addIssue('expected the nextCursor of a previous page');
        }
        return result.data;
      }),
    limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
  });
}

/** For a list ordered by an instant and an id. */
export const instantPageQuerySchema = definePageQuery(z.tuple([instantSchema, idSchema]));
export type InstantPageQuery = z.output<typeof instantPageQuerySchema>;

/** For a list ordered by a name and an id. */
export const namePageQuerySchema = definePageQuery(z.tuple([z.string(), idSchema]));
export type NamePageQuery = z.output<typeof namePageQuerySchema>;

/** Builds a page from rows selected with `LIMIT limit + 1`. The extra row only shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getSortValues: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = lastRow
    ? Buffer.from(JSON.stringify(getSortValues(lastRow))).toString('base64url')
    : null;
  return { items, nextCursor };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map((row) => mapRow(row)), nextCursor: page.nextCursor };
}
