import { useTranslation } from 'react-i18next';

import BottomBar from '../../../../components/layout/BottomBar';
import Text from '../../../../components/text/Text';
import RefundTogether from '../../../shared/invoices/RefundTogether';

/** What a cancelled market still owes its exhibitors. */
const RefundsBar = ({ refunds: { invoice_ids: invoiceIds } }) => {
  const { t } = useTranslation();
  return (
    <BottomBar>
      <Text variant="cardTitle">
        {t('popup.cancelEvent.toRefund', { count: invoiceIds.length })}
      </Text>
      <RefundTogether invoiceIds={invoiceIds} />
    </BottomBar>
  );
};

export default RefundsBar;
