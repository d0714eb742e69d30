import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import Menu from '../../components/cards/Menu';
import Divider from '../../components/layout/Divider';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import QueryView from '../../components/lists/QueryView';
import ReasonSheet from '../../components/modals/ReasonSheet';
import { cancelBookings, useBooking } from '../../lib/bookings';
import ClientRow from '../shared/clients/ClientRow';
import InvoiceRow from '../shared/invoices/InvoiceRow';
import PayInvoices from '../shared/invoices/PayInvoices';
import PriceLines from '../shared/rooms/PriceLines';
import BookingLinks from './components/BookingLinks';
import BookingNotice from './components/BookingNotice';
import BookingTicket from './components/BookingTicket';
import CancelBookingDialog from './components/CancelBookingDialog';
import { cancelConsequence } from './components/cancelConsequence';

const BookingScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  const [cancelling, setCancelling] = useState(null);
  const close = () => setCancelling(null);

  return (
    <Screen title={t('rooms.booking.title')}>
      <QueryView query={query}>
        {(booking) => (
          <ScrollBody query={query}>
            <BookingTicket booking={booking} />
            {!booking.is_own && (
              <Menu title={t('rooms.booking.client')}>
                <ClientRow client={booking.client} />
              </Menu>
            )}
            <BookingNotice booking={booking} />
            <Card>
              <InvoiceRow invoice={booking.invoice} />
              <Divider />
              <PriceLines price={booking.price} extras={booking.extras} people={booking.people} />
              {booking.is_own && (
                <PayInvoices small variant="secondary" invoices={[booking.invoice]} />
              )}
            </Card>
            <BookingLinks booking={booking} />
            {(booking.can_cancel || booking.can_cancel_as_staff) && (
              <Button
                variant="danger"
                label={t('rooms.cancel.open')}
                onPress={() => setCancelling(booking)}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
      {cancelling?.can_cancel && <CancelBookingDialog booking={cancelling} onClose={close} />}
      {cancelling && !cancelling.can_cancel && (
        <ReasonSheet
          title={t('rooms.cancel.question')}
          subtitle={t('rooms.booking.name', { room: cancelling.room.name, date: cancelling.date })}
          consequence={cancelConsequence([cancelling])}
          confirmLabel={t('rooms.cancel.confirm')}
          draftKey={`cancel-booking:${cancelling.id}`}
          perform={(reason, write) => cancelBookings([cancelling], reason, write)}
          done={t('rooms.cancel.done')}
          onClose={close}
        />
      )}
    </Screen>
  );
};

export default BookingScreen;
