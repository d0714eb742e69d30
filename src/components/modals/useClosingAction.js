import { useAction } from '../../lib/core/useAction';
import { showSuccess } from '../feedback/toast';

/** A modal's write. On success it shows the toast `done`, closes, and calls `onDone(result, input)`. */
export const useClosingAction = (perform, { done, onDone, onClose, refresh }) =>
  useAction(perform, {
    refresh,
    onSuccess: (result, input) => {
      if (done) showSuccess(done);
      onClose();
      onDone?.(result, input);
    },
  });
