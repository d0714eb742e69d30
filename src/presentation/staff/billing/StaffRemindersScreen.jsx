import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import Text from '../../../components/text/Text';
import { remindClients, useLateClients } from '../../../lib/staffInvoices';
import OwedCard from '../../shared/invoices/OwedCard';
import LateClientCard from './components/LateClientCard';

const StaffRemindersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const clients = useLateClients();
  const owed = clients.data?.owed;
  const label = t('invoices.reminders.all');

  const header = owed?.count > 0 && (
    <>
      <OwedCard
        label={t('invoices.owed.staff.overdue')}
        owed={owed}
        action={owed.clients > 1 && { icon: 'mail', label, onPress: () => setAsking(true) }}
      />
      <Text variant="caption" color="secondary">
        {t('invoices.reminders.automatic')}
      </Text>
    </>
  );

  return (
    <Screen title={t('invoices.reminders.title')}>
      <QueryList
        query={clients}
        header={header}
        renderItem={(client) => <LateClientCard client={client} />}
        empty={{
          icon: 'checkmark-done',
          tone: 'success',
          title: t('invoices.staff.empty.overdue.title'),
          text: t('invoices.reminders.automatic'),
          action: {
            label: t('invoices.empty.seeAll'),
            onPress: () => navigation.popTo('StaffTabs', { screen: 'StaffBilling' }),
          },
        }}
      />
      {isAsking && (
        <ConfirmDialog
          icon="mail-outline"
          tone="primary"
          title={t('invoices.reminders.confirm.title')}
          text={t('invoices.reminders.confirm.text')}
          confirmLabel={t('invoices.reminders.confirm.action')}
          writeKey="remind:all"
          perform={(write) => remindClients(null, write)}
          done={({ count }) => t('invoices.reminders.sent', { count })}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
};

export default StaffRemindersScreen;
