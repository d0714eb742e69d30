import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SegmentedTabs from '../../../components/inputs/SegmentedTabs';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { useRefunds } from '../../../lib/staffPayments';
import OwedCard from '../../shared/invoices/OwedCard';
import RefundModal from '../../shared/invoices/RefundModal';
import RefundsSheet from '../../shared/invoices/RefundsSheet';
import RefundCard from './components/RefundCard';

const FILTERS = ['owed', 'made'];

const StaffRefundsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('owed');
  const [refund, setRefund] = useState(null);
  const [isTogether, setTogether] = useState(false);
  const refunds = useRefunds(filter);
  const owed = refunds.data?.owed;

  const header = owed?.count > 1 && (
    <OwedCard
      label={t('invoices.refunds.owed.tab')}
      detail={t('invoices.refunds.count', { count: owed.count })}
      owed={owed}
      action={{
        icon: 'arrow-undo',
        label: t('invoices.refunds.together.title'),
        onPress: () => setTogether(true),
      }}
    />
  );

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
        header={header}
        renderItem={(item) => <RefundCard refund={item} onRefund={() => setRefund(item)} />}
        empty={{
          icon: 'arrow-undo-outline',
          title: t(`invoices.refunds.${filter}.emptyTitle`),
          text: t(`invoices.refunds.${filter}.emptyText`),
          action: {
            label: t('invoices.empty.seeAll'),
            onPress: () => navigation.popTo('StaffTabs', { screen: 'StaffBilling' }),
          },
        }}
      />
      {refund && <RefundModal refund={refund} onClose={() => setRefund(null)} />}
      {isTogether && <RefundsSheet onClose={() => setTogether(false)} />}
    </Screen>
  );
};

export default StaffRefundsScreen;
