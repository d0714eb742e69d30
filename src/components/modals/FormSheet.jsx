import { useTranslation } from 'react-i18next';

import ActionButton from '../buttons/ActionButton';
import Sheet from './Sheet';
import { useClosingAction } from './useClosingAction';

/** A sheet whose button sends `form` to `perform`. `children` may be a function of that action. */
const FormSheet = ({ form, perform, submitLabel, variant, done, onDone, children, ...sheet }) => {
  const { t } = useTranslation();
  const send = async (values) => {
    const result = await perform(values);
    // Even if the person has closed the sheet by then.
    form.discardDraft();
    return result;
  };
  const action = useClosingAction(send, { done, onDone, onClose: sheet.onClose });

  return (
    <Sheet
      footer={
        <ActionButton
          action={action}
          variant={variant}
          label={submitLabel ?? t('common.save')}
          onPress={form.handleSubmit(action.run)}
        />
      }
      {...sheet}
    >
      {typeof children === 'function' ? children(action) : children}
    </Sheet>
  );
};

export default FormSheet;
