import { useTranslation } from 'react-i18next';

import Button from '../buttons/Button';
import Dialog from '../modals/Dialog';

/** Asks before an edited `form` is closed unsaved. */
const DiscardDialog = ({ form, onDiscarded, onClose }) => {
  const { t } = useTranslation();
  const discard = () => {
    form.discard();
    onClose();
    onDiscarded();
  };
  return (
    <Dialog
      icon="create-outline"
      tone="warning"
      title={t('common.edits.question')}
      text={t('common.edits.unsaved')}
      onClose={onClose}
      buttons={
        <>
          <Button variant="destructive" label={t('common.edits.discard')} onPress={discard} />
          <Button variant="neutral" label={t('common.edits.keep')} onPress={onClose} />
        </>
      }
    />
  );
};

export default DiscardDialog;
