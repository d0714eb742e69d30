import { useTranslation } from 'react-i18next';

import InfoRow from '../../../../components/cards/InfoRow';
import BottomBar from '../../../../components/layout/BottomBar';
import { formatMoney } from '../../../../utils/format';
import RefundTogether from '../../../shared/invoices/RefundTogether';

/** What a cancelled market still owes its exhibitors. */
const RefundsBar = ({ refunds: { invoice_ids: invoiceIds, total_cents: total } }) => {
  const { t } = useTranslation();
  return (
    <BottomBar>
      <InfoRow
        label={t('popup.cancelEvent.toRefund', { count: invoiceIds.length })}
        value={formatMoney(total)}
      />
      <RefundTogether invoiceIds={invoiceIds} />
    </BottomBar>
  );
};

export default RefundsBar;
