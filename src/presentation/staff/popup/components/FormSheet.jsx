import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/buttons/ActionButton';
import { showSuccess } from '../../../../components/feedback/toast';
import Sheet from '../../../../components/modals/Sheet';
import { useAction } from '../../../../lib/core/useAction';

/** A sheet whose button sends `form` to `perform`, then closes it with the toast `done`. */
const FormSheet = ({ form, perform, submitLabel, done, onSaved, onClose, ...props }) => {
  const { t } = useTranslation();
  const save = useAction(perform, {
    onSuccess: (saved) => {
      form.discardDraft();
      showSuccess(done ?? t('common.saved'));
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <Sheet
      onClose={onClose}
      footer={
        <ActionButton
          action={save}
          label={submitLabel ?? t('common.save')}
          onPress={form.handleSubmit(save.run)}
        />
      }
      {...props}
    />
  );
};

export default FormSheet;
