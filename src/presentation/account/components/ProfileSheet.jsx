import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/buttons/ActionButton';
import { showSuccess } from '../../../components/feedback/toast';
import Sheet from '../../../components/modals/Sheet';
import { useAction } from '../../../lib/core/useAction';

/** A sheet that saves part of the profile with `perform(values)`, then closes. */
const ProfileSheet = ({ form, perform, ...sheet }) => {
  const { t } = useTranslation();
  const save = useAction(perform, {
    onSuccess: () => {
      form.discardDraft();
      showSuccess(t('common.saved'));
      sheet.onClose();
    },
  });
  const submit = form.handleSubmit(save.run);
  return (
    <Sheet
      footer={<ActionButton action={save} label={t('common.save')} onPress={submit} />}
      {...sheet}
    />
  );
};

export default ProfileSheet;
