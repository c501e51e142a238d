import * as z from 'zod';
import { issue } from './issue';
import { LIMITS } from './limits';

/** The `nextCursor` of the page before. Only the list that made one knows what it means. */
export const cursorOf = (shape: RegExp): z.ZodOptional<z.ZodString> =>
  z.string().regex(shape, issue('fields.badCursor')).optional();

export const pageQuerySchema = z.object({
  cursor: cursorOf(/^\d{1,12}$/),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize.max).default(LIMITS.pageSize.default),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const pageOf = <Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
