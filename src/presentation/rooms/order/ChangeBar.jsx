import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BottomBar from '../../../components/layout/BottomBar';
import Row from '../../../components/layout/Row';
import IconText from '../../../components/text/IconText';
import Text from '../../../components/text/Text';
import { formatMoney } from '../../../utils/format';
import ConfirmButton from '../../shared/rooms/ConfirmButton';
import OrderWarnings from '../../shared/rooms/OrderWarnings';
import { dotted } from '../../shared/rooms/slotWords';
import CancelTerms from './CancelTerms';

/** What a change does to the money: the new total, what is already paid, and the difference. */
const ChangeBar = ({ order }) => {
  const { t } = useTranslation();
  const { booking, extras: offered } = order.calendar;
  const total = order.price.ttc_cents;
  const paid = booking.invoice.paid_cents;
  const dropped = booking.extras.filter(({ id }) => !offered.some((extra) => extra.id === id));

  return (
    <BottomBar>
      <OrderWarnings order={order} />
      {order.isReady && (
        <>
          {dropped.length > 0 && (
            <IconText icon="warning" color="warning">
              {t('rooms.change.dropped', { names: dropped.map(({ name }) => name).join(', ') })}
            </IconText>
          )}
          <CancelTerms order={order} />
          <IconText icon="receipt-outline">
            {dotted(
              t('rooms.change.total', { amount: total }),
              paid > 0 && t('rooms.change.paid', { amount: paid }),
            )}
          </IconText>
          <Row wrap gap="xl">
            {total === paid ? (
              <Text variant="section" color="success">
                {t('rooms.change.even')}
              </Text>
            ) : (
              <View>
                <Text variant="pill" color="secondary">
                  {t(total > paid ? 'rooms.change.toPay' : 'rooms.change.toRefund')}
                </Text>
                <Text variant="amount">{formatMoney(Math.abs(total - paid))}</Text>
              </View>
            )}
            <ConfirmButton order={order} label={t('rooms.room.confirm')} />
          </Row>
        </>
      )}
    </BottomBar>
  );
};

export default ChangeBar;
