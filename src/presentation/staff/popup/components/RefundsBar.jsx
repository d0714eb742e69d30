import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import InfoRow from '../../../../components/cards/InfoRow';
import BottomBar from '../../../../components/layout/BottomBar';
import { formatMoney } from '../../../../utils/format';

/** What a cancelled market still owes its exhibitors. */
const RefundsBar = ({ refunds: { invoice_ids: invoiceIds, total_cents: total } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomBar>
      <InfoRow
        label={t('popup.cancelEvent.toRefund', { count: invoiceIds.length })}
        value={formatMoney(total)}
      />
      <Button label={t('common.continue')} onPress={() => navigation.navigate('StaffRefunds')} />
    </BottomBar>
  );
};

export default RefundsBar;
