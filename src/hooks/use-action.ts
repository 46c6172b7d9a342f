import { useMutation, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useRef } from "react";

import { ignoreError } from "@/lib/errors/ignore-error";

export interface Action<Input = void, Result = void> {
  /**
   * Starts the action, unless it is already running. `onSuccess` runs after the invalidated
   * queries have refetched, even if the calling component has unmounted by then.
   */
  run: (input: Input, onSuccess?: (result: Result) => void) => void;
  reset: () => void;
  isPending: boolean;
  isSuccess: boolean;
  /** The input of the latest run. */
  input: Input | undefined;
  result: Result | undefined;
  error: Error | null;
}

/** A user-triggered mutation: a double tap runs it once, and a failure is exposed as `error`. */
export function useAction<Input = void, Result = void>(
  mutationFn: (input: Input) => Promise<Result>,
  invalidatedKeys: readonly QueryKey[] = [],
): Action<Input, Result> {
  const queryClient = useQueryClient();
  // A ref, because isPending changes only on the next render, which a second tap can precede.
  const isRunningRef = useRef(false);
  const { mutateAsync, reset, isPending, isSuccess, variables, data, error } = useMutation({
    mutationFn: (input: Input) => mutationFn(input),
    onSuccess: () =>
      Promise.all(invalidatedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function run(input: Input, onSuccess?: (result: Result) => void): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      void mutateAsync(input).then(onSuccess, ignoreError);
    }
  }

  return { run, reset, isPending, isSuccess, input: variables, result: data, error };
}
