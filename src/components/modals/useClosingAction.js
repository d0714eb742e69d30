import { useAction } from '../../lib/core/useAction';

/** A modal's `useAction`. On success it closes, then calls `onDone(result, input)`. */
export const useClosingAction = (perform, { onDone, onClose, ...options }) =>
  useAction(perform, {
    ...options,
    onSuccess: (result, input) => {
      onClose();
      onDone?.(result, input);
    },
    onRecovered: onClose,
  });
