import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { deleteClosure } from '../../../../lib/staffClosures';
import { describeDates } from './closureWords';

const ReopenDialog = ({ closure, onClose }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="lock-open-outline"
      tone="primary"
      title={t('staffRooms.closures.confirmReopen.title')}
      text={t('staffRooms.closures.confirmReopen.text', { dates: describeDates(t, closure) })}
      confirmLabel={t('staffRooms.closures.reopen')}
      perform={() => deleteClosure(closure.id)}
      done={t('staffRooms.closures.reopened')}
      onClose={onClose}
    />
  );
};

export default ReopenDialog;
