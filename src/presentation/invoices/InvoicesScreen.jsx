import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SegmentedTabs from '../../components/inputs/SegmentedTabs';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import { useInvoices } from '../../lib/invoices';
import InvoiceCard from '../shared/invoices/InvoiceCard';
import OwedCard from '../shared/invoices/OwedCard';

const FILTERS = ['unpaid', 'paid', 'all'];

const InvoicesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('unpaid');
  const invoices = useInvoices(filter);
  const { owed, has_any: hasAny } = invoices.data ?? {};

  const noneAtAll = {
    icon: 'receipt-outline',
    title: t('invoices.empty.all.title'),
    text: t('invoices.empty.all.text'),
    action: { label: t('invoices.empty.bookRoom'), onPress: () => navigation.navigate('Rooms') },
  };
  const noneHere = {
    ...(filter === 'unpaid' ? { icon: 'checkmark-done', tone: 'success' } : noneAtAll),
    title: t(`invoices.empty.${filter}.title`),
    text: t(`invoices.empty.${filter}.text`),
    action: { label: t('invoices.empty.seeAll'), onPress: () => setFilter('all') },
  };
  const payAll = {
    icon: 'card',
    label: t('invoices.together.title'),
    onPress: () => navigation.navigate('PayTogether'),
  };

  return (
    <Screen
      title={t('invoices.title')}
      toolbar={
        <SegmentedTabs
          options={FILTERS.map((value) => ({ value, label: t(`invoices.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryList
        key={filter}
        query={invoices}
        header={
          owed?.count > 0 && (
            <OwedCard
              label={t('invoices.owed.client')}
              owed={owed}
              action={owed.count > 1 && payAll}
            />
          )
        }
        renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
        empty={hasAny ? noneHere : noneAtAll}
      />
    </Screen>
  );
};

export default InvoicesScreen;
