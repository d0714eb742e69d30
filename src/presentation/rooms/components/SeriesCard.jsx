import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import StatusPill from '../../../components/pills/StatusPill';
import PayInvoices from '../../shared/invoices/PayInvoices';
import ListCard from './ListCard';

/** The dates that a series has ahead. `booking` is the next of them. */
const SeriesCard = ({ booking, isNew }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { series, series_id: seriesId } = booking;
  const count = series.unpaid.length;
  return (
    <ListCard
      booking={booking}
      dates={series.dates}
      slot={series.is_uniform && booking.slot}
      caption={t('rooms.series.next', { date: booking.date })}
      cents={series.total_ttc_cents}
      pill={
        <StatusPill
          tone={count > 0 ? 'warning' : 'success'}
          label={t('rooms.series.unpaid', { count })}
        />
      }
      isNew={isNew}
      onOpen={() => navigation.navigate('Series', { seriesId })}
    >
      <PayInvoices small variant={isNew ? 'primary' : 'secondary'} invoices={series.unpaid} />
    </ListCard>
  );
};

export default SeriesCard;
