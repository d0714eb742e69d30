import { useTranslation } from 'react-i18next';

import ReasonSheet from '../../../../components/modals/ReasonSheet';
import { cancelEvent } from '../../../../lib/staffMarket';
import Impact from './Impact';

const CancelEventSheet = ({ event, onClose }) => {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      title={t('popup.cancelEvent.open')}
      subtitle={event.title}
      consequence={t('popup.cancelEvent.text')}
      confirmLabel={t('popup.cancelEvent.confirm')}
      draftKey={`cancel-event:${event.id}`}
      perform={(reason) => cancelEvent(event.id, reason)}
      done={t('popup.cancelEvent.done')}
      onClose={onClose}
    >
      <Impact eventId={event.id} paidLabel={t('popup.impact.toRefund')} />
    </ReasonSheet>
  );
};

export default CancelEventSheet;
