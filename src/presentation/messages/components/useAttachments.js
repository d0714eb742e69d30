import { useController } from 'react-hook-form';

import { MAX_ATTACHMENTS } from '../../../constants/limits';

/** The files picked for a message form. */
export const useAttachments = (form) => {
  const {
    field: { value: files, onChange },
  } = useController({ control: form.control, name: 'files' });
  return {
    files,
    isFull: files.length >= MAX_ATTACHMENTS,
    // Preparing a photo takes a moment, during which the list may change.
    add: (file) => onChange([...form.getValues('files'), file]),
    remove: (file) => onChange(files.filter(({ id }) => id !== file.id)),
  };
};
