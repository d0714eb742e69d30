import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import SearchBar from '../../../components/inputs/SearchBar';
import SegmentedTabs from '../../../components/inputs/SegmentedTabs';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { useStaffInvoices } from '../../../lib/staffInvoices';
import InvoiceCard from '../../shared/invoices/InvoiceCard';
import OwedCard from '../../shared/invoices/OwedCard';
import BillingShortcuts from './components/BillingShortcuts';

const FILTERS = ['all', 'unpaid', 'overdue'];

const StaffInvoicesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { userId, filter = 'all' } = route.params ?? {};
  const [search, setSearch] = useState('');
  const invoices = useStaffInvoices({ filter, userId, search });
  const { owed, client, counts } = invoices.data ?? {};

  const emptiness = search ? 'search' : filter;
  const add = {
    icon: 'add',
    label: t('invoices.new.title'),
    onPress: () => navigation.navigate('StaffNewInvoice', { userId }),
  };
  const chase = {
    icon: 'alarm',
    label: t('invoices.reminders.title'),
    onPress: () => navigation.navigate('StaffReminders'),
  };
  const header =
    emptiness === 'all' && !userId
      ? counts && <BillingShortcuts counts={counts} />
      : owed?.count > 0 && (
          <OwedCard
            label={t(`invoices.owed.staff.${filter}`)}
            owed={owed}
            action={filter === 'overdue' && !userId && chase}
          />
        );

  return (
    <Screen
      title={t('invoices.staff.title')}
      subtitle={client?.full_name}
      action={<IconButton variant="primary" {...add} />}
      toolbar={
        <>
          <SearchBar label={t('invoices.staff.search')} onSearch={setSearch} />
          <SegmentedTabs
            options={FILTERS.map((value) => ({ value, label: t(`invoices.filters.${value}`) }))}
            value={filter}
            onChange={(chosen) => navigation.setParams({ filter: chosen })}
          />
        </>
      }
    >
      <QueryList
        key={filter}
        query={invoices}
        header={header}
        renderItem={(invoice) => <InvoiceCard invoice={invoice} withBuyer={!userId} />}
        empty={{
          icon: search ? 'search' : 'receipt-outline',
          title: t(`invoices.staff.empty.${emptiness}.title`),
          text: t(`invoices.staff.empty.${emptiness}.text`),
          action: !search && add,
        }}
      />
    </Screen>
  );
};

export default StaffInvoicesScreen;
