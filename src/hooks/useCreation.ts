import { useRef } from 'react';
import { randomId } from '~/client/random-id';

/**
 * Makes a call that creates something safe to repeat. Every try has the same creation key until one
 * succeeds, so a retry after a lost reply finds what the first try made. Use one for each form.
 */
export function useCreation<Input, Result>(
  create: (input: Input, creationKey: string) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const key = useRef<string>(null);
  return async (input) => {
    key.current ??= randomId();
    const created = await create(input, key.current);
    key.current = null;
    return created;
  };
}
