import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SegmentedTabs from '../../../components/inputs/SegmentedTabs';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { recordRefund, useRefunds } from '../../../lib/staffInvoices';
import { toDay } from '../../../utils/time';
import SettlementSheet from '../../shared/invoices/SettlementSheet';
import CardRefundDialog from './components/CardRefundDialog';
import RefundCard from './components/RefundCard';

const FILTERS = ['owed', 'made'];

const StaffRefundsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('owed');
  const [refund, setRefund] = useState(null);
  const refunds = useRefunds(filter);
  const close = () => setRefund(null);

  return (
    <Screen
      title={t('invoices.refunds.title')}
      toolbar={
        <SegmentedTabs
          options={FILTERS.map((value) => ({ value, label: t(`invoices.refunds.${value}.tab`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryList
        key={filter}
        query={refunds}
        renderItem={(item) => <RefundCard refund={item} onRefund={() => setRefund(item)} />}
        empty={{
          icon: 'arrow-undo-outline',
          title: t(`invoices.refunds.${filter}.emptyTitle`),
          text: t(`invoices.refunds.${filter}.emptyText`),
          action: {
            label: t('invoices.empty.seeAll'),
            onPress: () => navigation.navigate('StaffInvoices'),
          },
        }}
      />
      {refund &&
        (refund.by_processor ? (
          <CardRefundDialog refund={refund} onClose={close} />
        ) : (
          <SettlementSheet
            kind="refund"
            id={refund.id}
            invoiceNumber={refund.invoice_number}
            amount={refund.amount_cents}
            earliest={toDay(refund.created_at)}
            perform={recordRefund}
            onClose={close}
          />
        ))}
    </Screen>
  );
};

export default StaffRefundsScreen;
