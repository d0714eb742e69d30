import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import InfoRow from '../../components/cards/InfoRow';
import Menu from '../../components/cards/Menu';
import MenuRow from '../../components/cards/MenuRow';
import Divider from '../../components/layout/Divider';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import QueryView from '../../components/lists/QueryView';
import { useSeries } from '../../lib/bookings';
import { sumOf } from '../../lib/invoices';
import { capitalize, formatDate, formatMoney } from '../../utils/format';
import ClientRow from '../shared/clients/ClientRow';
import InvoicePill from '../shared/invoices/InvoicePill';
import PayInvoices from '../shared/invoices/PayInvoices';
import { dotted, slotName } from '../shared/rooms/slotWords';
import { bookingTone, standingOf } from './components/BookingPill';
import CalendarButton from './components/CalendarButton';
import CancelSeriesSheet from './components/CancelSeriesSheet';
import SlotSummary from './components/SlotSummary';

const Series = ({ query, onOpen }) => {
  const { t } = useTranslation();
  // Fixed when the sheet opens, so that a refresh behind it never changes what it cancels.
  const [cancelling, setCancelling] = useState(null);
  const { items, is_own: isOwn, client } = query.data;
  const standing = items.filter(({ status }) => status === 'confirmed');
  const ahead = items.filter((booking) => standingOf(booking) === 'confirmed');
  const cancellable = ahead.filter((booking) => booking.can_cancel || !isOwn);
  const shown = standing.length > 0 ? standing : items;
  const [{ room, slot }] = shown;
  const isUniform = shown.every((booking) => booking.room.id === room.id && booking.slot === slot);
  const invoices = standing.map(({ invoice }) => invoice);

  return (
    <ScrollBody query={query}>
      <Card>
        <SlotSummary room={room} dates={shown.map(({ date }) => date)} slot={isUniform && slot} />
        <Divider />
        <InfoRow
          total
          label={t('common.price.totalTtc')}
          value={formatMoney(sumOf(invoices, 'total_ttc_cents'))}
        />
        {isOwn && <PayInvoices invoices={invoices} />}
        {isOwn && ahead.length > 0 && <CalendarButton bookings={ahead} />}
      </Card>
      {!isOwn && (
        <Menu title={t('rooms.booking.client')}>
          <ClientRow client={client} />
        </Menu>
      )}
      <Menu title={t('rooms.series.dates')}>
        {items.map((booking) => (
          <MenuRow
            key={booking.id}
            icon={booking.status === 'cancelled' ? 'close' : 'calendar-outline'}
            tone={bookingTone(booking)}
            label={capitalize(formatDate(booking.date, 'shortDay'))}
            detail={!isUniform && dotted(slotName(booking.slot), booking.room.name)}
            trailing={<InvoicePill invoice={booking.invoice} />}
            onPress={() => onOpen(booking.id)}
          />
        ))}
      </Menu>
      {cancellable.length > 0 && (
        <Button
          variant="danger"
          label={t('rooms.series.cancel')}
          onPress={() => setCancelling(cancellable)}
        />
      )}
      {cancelling && (
        <CancelSeriesSheet
          bookings={cancelling}
          needsReason={!isOwn}
          onClose={() => setCancelling(null)}
        />
      )}
    </ScrollBody>
  );
};

/** The dates that were booked together. */
const SeriesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useSeries(route.params.seriesId);
  return (
    <Screen title={t('rooms.series.title')}>
      <QueryView query={query}>
        {() => (
          <Series query={query} onOpen={(bookingId) => navigation.push('Booking', { bookingId })} />
        )}
      </QueryView>
    </Screen>
  );
};

export default SeriesScreen;
