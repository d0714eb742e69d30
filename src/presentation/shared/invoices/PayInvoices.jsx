import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import { useOnline } from '../../../lib/core/connection';
import { idsOf, sumOf } from '../../../lib/invoices';

/** The button that leads to paying what is left on these invoices. It takes a Button's props. */
const PayInvoices = ({ invoices, ...button }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const owed = invoices.filter((invoice) => invoice?.balance_cents > 0);

  const open = () =>
    owed.length === 1
      ? navigation.navigate('Invoice', { invoiceId: owed[0].id })
      : navigation.navigate('PayTogether', { only: idsOf(owed).join() });

  return (
    owed.length > 0 && (
      <Button
        icon="card"
        label={t('invoices.together.open', {
          count: owed.length,
          amount: sumOf(owed, 'balance_cents'),
        })}
        disabled={!online}
        onPress={open}
        {...button}
      />
    )
  );
};

export default PayInvoices;
