import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Services } from '../services';
import { useServices } from './use-services';

interface CommandOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** The caller renders `error` itself, so no failure toast is shown. */
  showsErrorInline?: boolean;
  /** By default `run` is ignored while a run is pending, so that a double tap saves once. */
  allowsConcurrentRuns?: boolean;
}

export interface Command<Input> {
  run: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
}

/** Binds a command to the services. A failure is never silent: the shell shows it as a toast. */
export function useCommand<Result, Input = void>(
  command: (services: Services, input: Input) => Promise<Result>,
  { onSuccess, showsErrorInline, allowsConcurrentRuns }: CommandOptions<Input, Result> = {},
): Command<Input> {
  const services = useServices();
  const isRunningRef = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => command(services, input),
    meta: { showsErrorInline },
    onSuccess: (result, input) => onSuccess?.(result, input),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function run(input: Input): void {
    if (isRunningRef.current && !allowsConcurrentRuns) return;
    isRunningRef.current = true;
    mutate(input);
  }
  return { run, isPending, error };
}
