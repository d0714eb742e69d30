import { useTranslation } from 'react-i18next';

import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Notice from '../../../components/feedback/Notice';
import IconText from '../../../components/text/IconText';
import { AppError } from '../../../lib/core/errors';

const DATE_REFUSALS = ['slot_taken', 'room_closed', 'date_out_of_window'];

/** What the person must know before confirming: a refusal, a new price, or dates left out. */
const OrderWarnings = ({ order: { action, several, leftOut, price, earlierCents } }) => {
  const { t } = useTranslation();
  const { error } = action;
  const isOneOfSeveral = several && DATE_REFUSALS.includes(error?.code);
  return (
    <>
      <ErrorNotice error={isOneOfSeveral ? new AppError('date_gone', error.details) : error} />
      {earlierCents !== null && error?.code !== 'price_changed' && (
        <Notice
          role="alert"
          tone="warning"
          title={t('rooms.prices.changed', { before: earlierCents, now: price.ttc_cents })}
        />
      )}
      {leftOut.length > 0 && !DATE_REFUSALS.includes(error?.code) && (
        <IconText role="status" icon="warning" color="warning">
          {several ? t('rooms.dates.leftOut', { count: leftOut.length }) : t('rooms.dates.notFree')}
        </IconText>
      )}
    </>
  );
};

export default OrderWarnings;
