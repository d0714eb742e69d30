import { useTranslation } from 'react-i18next';

import InfoRow from '../../../components/cards/InfoRow';
import PriceRows from '../../../components/cards/PriceRows';
import Divider from '../../../components/layout/Divider';
import Stack from '../../../components/layout/Stack';
import { formatMoney } from '../../../utils/format';
import { extraLines } from './orderForm';

/** The price of one date, under the room and each extra when it has any. */
const PriceLines = ({ price, extras, people }) => {
  const { t } = useTranslation();
  const lines = extraLines({ extras, people });
  const roomCents = lines.reduce(
    (left, { qty, unitCents }) => left - qty * unitCents,
    price.ht_cents,
  );
  return (
    <Stack gap="sm">
      {lines.length > 0 && (
        <>
          <InfoRow label={t('rooms.room.title')} value={formatMoney(roomCents)} />
          {lines.map(({ id, label, qty, unitCents }) => (
            <InfoRow
              key={id}
              label={qty === 1 ? label : `${label} × ${qty}`}
              value={formatMoney(qty * unitCents)}
            />
          ))}
          <Divider />
        </>
      )}
      <PriceRows price={price} />
    </Stack>
  );
};

export default PriceLines;
