import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';
import { withdrawApplication } from '../../../lib/popup';
import ActionDialog from '../../shared/popup/ActionDialog';

const WithdrawDialog = ({ application: { id, spot, event, invoice }, onClose }) => {
  const { t } = useTranslation();
  return (
    <ActionDialog
      icon="arrow-undo-outline"
      words="popup.withdraw"
      values={{ label: spot.label, event: event.title }}
      perform={() => withdrawApplication(id)}
      onClose={onClose}
    >
      {invoice && (
        <Notice
          tone="success"
          text={t(
            invoice.paid_cents > 0 ? 'popup.withdraw.refunded' : 'popup.withdraw.credited',
            invoice,
          )}
        />
      )}
      {event.phase !== 'open' && <Notice tone="warning" text={t('popup.withdraw.final')} />}
    </ActionDialog>
  );
};

export default WithdrawDialog;
