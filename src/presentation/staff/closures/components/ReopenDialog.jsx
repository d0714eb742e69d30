import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { deleteClosure } from '../../../../lib/closures';
import { describeDates } from './closureWords';

const ReopenDialog = ({ closure, onClose }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="lock-open-outline"
      tone="primary"
      title={t('centre.closures.confirmReopen.title')}
      text={t('centre.closures.confirmReopen.text', { dates: describeDates(t, closure) })}
      confirmLabel={t('centre.closures.reopen')}
      perform={() => deleteClosure(closure.id)}
      done={t('centre.closures.reopened')}
      onClose={onClose}
    />
  );
};

export default ReopenDialog;
