import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import Notice from '../../../../components/feedback/Notice';
import StatusPill from '../../../../components/pills/StatusPill';
import { wordFor } from '../../../../utils/codes';
import { capitalize, formatDate } from '../../../../utils/format';
import FilePill from '../../../shared/domiciliation/FilePill';
import InvoicePill from '../../../shared/invoices/InvoicePill';
import InvoiceRow from '../../../shared/invoices/InvoiceRow';
import ThreadPill from '../../../shared/messages/ThreadPill';
import { typeLook } from '../../../shared/messages/threadLooks';
import ApplicationPill from '../../../shared/popup/ApplicationPill';

/** The latest of each thing a client did, each row opening its own screen. */
const ClientHistory = ({ client }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  const rows = {
    bookings: ({ id, date, slot, status, room, invoice }) => (
      <MenuRow
        key={id}
        icon="calendar-outline"
        label={capitalize(formatDate(date, 'shortDay'))}
        detail={`${wordFor('common.slots', slot)} · ${room.name}`}
        pill={
          status === 'cancelled' && invoice.status !== 'void' ? (
            <StatusPill label={t('staffClients.client.cancelled')} />
          ) : (
            <InvoicePill invoice={invoice} />
          )
        }
        onPress={() => navigate('Booking', { bookingId: id })}
      />
    ),
    invoices: (invoice) => <InvoiceRow key={invoice.id} invoice={invoice} />,
    applications: (application) => (
      <MenuRow
        key={application.id}
        icon="storefront-outline"
        tone="accent"
        label={application.event.title}
        detail={`${application.spot.label} · ${application.brand_name}`}
        pill={<ApplicationPill application={application} />}
        onPress={() => navigate('StaffApplication', { applicationId: application.id })}
      />
    ),
    files: (file) => (
      <MenuRow
        key={file.id}
        icon="business-outline"
        tone="lagoon"
        label={file.legal_name}
        detail={formatDate(file.status_at)}
        pill={<FilePill status={file.status} />}
        onPress={() => navigate('StaffDomiciliation', { fileId: file.id })}
      />
    ),
    threads: (thread) => (
      <MenuRow
        key={thread.id}
        {...typeLook(thread.type)}
        label={thread.subject}
        detail={formatDate(thread.last_message_at)}
        pill={<ThreadPill status={thread.status} />}
        onPress={() => navigate('Thread', { threadId: thread.id })}
      />
    ),
  };

  const kinds = Object.keys(rows).filter((kind) => client[kind].length > 0);
  if (kinds.length === 0)
    return <Notice tone="neutral" text={t('staffClients.client.noHistory')} />;
  return kinds.map((kind) => (
    <Menu key={kind} title={t(`staffClients.client.history.${kind}`)}>
      {client[kind].map(rows[kind])}
    </Menu>
  ));
};

export default ClientHistory;
