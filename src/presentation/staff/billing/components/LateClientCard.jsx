import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import ErrorNotice from '../../../../components/feedback/ErrorNotice';
import { useAction } from '../../../../lib/core/useAction';
import { remindClients } from '../../../../lib/staffInvoices';
import QueueCard from './QueueCard';

const LateClientCard = ({ client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = client.company_name ?? client.full_name;
  const label = t('invoices.reminders.one');
  const remind = useAction(remindClients, {
    key: `remind:${client.id}`,
    label: `${label} · ${name}`,
    done: ({ count }) => [t('invoices.reminders.sent', { count }), name],
  });
  const last = client.reminded_at ? 'last' : 'never';

  return (
    <QueueCard
      stripe="danger"
      name={name}
      lines={[
        [t('invoices.reminders.since', { count: client.count, day: client.due_date }), 'danger'],
        [
          t(`invoices.reminders.${client.email ? last : 'noEmail'}`, { day: client.reminded_at }),
          'hint',
        ],
      ]}
      cents={client.cents}
      action={
        client.email ? (
          <Button
            small
            variant="secondary"
            icon="mail"
            label={label}
            busy={remind.busy}
            disabled={remind.offline}
            onPress={() => remind.run(client.id)}
          />
        ) : (
          <Button
            small
            variant="neutral"
            label={t('invoices.reminders.openClient')}
            onPress={() => navigation.navigate('StaffClient', { userId: client.id })}
          />
        )
      }
      onOpen={() => navigation.navigate('StaffInvoices', { userId: client.id, filter: 'overdue' })}
    >
      <ErrorNotice error={remind.error} />
    </QueueCard>
  );
};

export default LateClientCard;
