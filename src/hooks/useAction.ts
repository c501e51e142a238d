import { useMutation } from '@tanstack/react-query';
import { failureText } from '~/client/format/failure-text';
import type { OwnAction } from '~/src/types/forms';
import { useFailure } from './useFailure';

type Subject = string | number | boolean | null | undefined;

/**
 * `onDone` is skipped when the screen has gone by then. `about` is the state that the action was
 * tried on, such as an event's end: its error goes when that changes.
 */
export function useAction<Input = void, Result = unknown>(
  work: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => void,
  about?: Subject,
): OwnAction<Input> {
  const { mutate, isPending } = useMutation({ mutationFn: (input: Input) => work(input) });
  const { failure, fail, clear } = useFailure<{ about: Subject }>();
  if (failure && failure.about !== about) clear();
  return {
    run(input) {
      clear();
      mutate(input, {
        onSuccess: (result) => onDone?.(result),
        onError: (error) => fail({ error, about }),
      });
    },
    busy: isPending,
    error: failure && failureText(failure.error),
    cause: failure?.error,
    clear,
  };
}
