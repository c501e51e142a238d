import { useMutation } from '@tanstack/react-query';
import { failureText } from '~/client/format/failure-text';
import type { Action } from '~/src/types/forms';

/** `onDone` is skipped when the screen has gone by then. */
export function useAction<Input = void, Result = unknown>(
  work: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => void,
): Action<Input> {
  const { mutate, isPending, error } = useMutation({ mutationFn: (input: Input) => work(input) });
  return {
    run: (input) => mutate(input, { onSuccess: (result) => onDone?.(result) }),
    busy: isPending,
    error: error && failureText(error),
  };
}
