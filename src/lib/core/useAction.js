import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useOnline } from './connection';
import { isRefusal } from './errors';
import { forgetUnansweredRequest } from './requestIds';

/**
 * Wraps a write. `run(input)` ignores a second tap; once the server has answered, what is in view
 * refreshes and every other screen will on its return. Callbacks are dropped if the screen is gone.
 */
export const useAction = (perform, { onSuccess, onError, refresh = true } = {}) => {
  const queryClient = useQueryClient();
  const online = useOnline();
  const running = useRef(false);

  const { mutate, isPending, error, variables, reset } = useMutation({
    mutationFn: (input) => perform(input),
    onSettled: (_result, failure) => {
      running.current = false;
      if (!refresh || (failure && !isRefusal(failure))) return;
      forgetUnansweredRequest();
      queryClient.invalidateQueries({ predicate: (query) => !query.meta?.transient });
    },
  });

  const run = (input) => {
    if (running.current) return;
    running.current = true;
    mutate(input, { onSuccess, onError });
  };

  return { run, busy: isPending, offline: !online, error, input: variables, reset };
};
