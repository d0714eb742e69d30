import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../utils/format';
import Divider from '../layout/Divider';
import Stack from '../layout/Stack';
import InfoRow from './InfoRow';

/** A price in the shape of `private.price`, as before VAT, VAT and total. */
const PriceRows = ({ price }) => {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <InfoRow label={t('common.price.totalHt')} value={formatMoney(price.ht_cents)} />
      <InfoRow
        label={t('common.price.vat', { rate: price.vat_rate_bp })}
        value={formatMoney(price.vat_cents)}
      />
      <Divider />
      <InfoRow total label={t('common.price.totalTtc')} value={formatMoney(price.ttc_cents)} />
    </Stack>
  );
};

export default PriceRows;
