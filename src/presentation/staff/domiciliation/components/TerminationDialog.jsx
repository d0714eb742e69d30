import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { recordTermination } from '../../../../lib/staffDomiciliation';

/** Records a termination that the client gave outside the app, or withdraws the one that stands. */
const TerminationDialog = ({ file, onClose }) => {
  const { t } = useTranslation();
  // A refresh must not turn the question into its opposite.
  const [change] = useState(file.ends_on ? 'withdraw' : 'give');
  const words = (part) =>
    t(`domiciliation.termination.${change}.${part}`, { day: file.notice_ends_on });
  return (
    <ConfirmDialog
      icon="exit-outline"
      tone="warning"
      title={words('title')}
      text={words('text')}
      confirmLabel={words('confirm')}
      perform={(write) => recordTermination(file.id, change === 'give', write)}
      done={t('common.saved')}
      onClose={onClose}
    />
  );
};

export default TerminationDialog;
