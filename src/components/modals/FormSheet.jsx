import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../buttons/ActionButton';
import DiscardDialog from '../forms/DiscardDialog';
import DraftNotice from '../forms/DraftNotice';
import Sheet from './Sheet';
import { useClosingAction } from './useClosingAction';

/**
 * A sheet whose button sends `form` to `perform(values, write)`. It marks a restored draft and
 * guards an edit. `children` may be a function of its action.
 */
const FormSheet = ({
  form,
  perform,
  submitLabel,
  variant,
  label,
  done,
  onDone,
  onClose,
  children,
  ...sheet
}) => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const action = useClosingAction(perform, {
    form,
    label: label ?? sheet.title,
    done,
    onDone,
    onClose,
  });

  return (
    <Sheet
      onClose={() => (form.hasUnsavedEdit() ? setAsking(true) : onClose())}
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
      <DraftNotice form={form} />
      {typeof children === 'function' ? children(action) : children}
      {isAsking && (
        <DiscardDialog form={form} onDiscarded={onClose} onClose={() => setAsking(false)} />
      )}
    </Sheet>
  );
};

export default FormSheet;
