import type * as z from 'zod';
import type { ErrorBody } from './errors';
import type { Rate } from './limits';
import type { Permission } from './permissions';

/** Something that a client in a venue may ask. Both sides take their types from it. */
export interface LiveRequest<Input = unknown, Output = unknown> {
  name: string;
  input: z.ZodType<Input>;
  /** Without one nothing is acknowledged, which saves a write, and a refusal comes as `refused`. */
  output?: z.ZodType<Output>;
  /** For each user. Requests with the same Rate object share one count. */
  rate: Rate;
  permission: Permission;
}

/** Something that the server tells clients. */
export interface Notice<Data = unknown> {
  name: string;
  data: z.ZodType<Data>;
}

export const liveRequest = <Input, Output = void>(
  request: LiveRequest<Input, Output>,
): LiveRequest<Input, Output> => request;

export const notice = <Data>(name: string, data: z.ZodType<Data>): Notice<Data> => ({ name, data });

export type Reply<Value> = { ok: true; value: Value } | { ok: false; error: ErrorBody };

/** A notice on the wire. */
export type Told = [name: string, data: unknown];

/** The event that carries several notices, in order, in one write. */
export const BATCH = 'batch';
