import * as z from 'zod';
import { LIMITS } from './limits';

export const pageQuerySchema = z.object({
  /** The `nextCursor` of the page before. */
  cursor: z
    .string()
    .regex(/^\d{1,12}$/, 'Use the nextCursor of an earlier page')
    .optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize.max).default(LIMITS.pageSize.default),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const pageOf = <Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
