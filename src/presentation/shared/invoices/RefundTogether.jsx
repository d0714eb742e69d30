import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import { sumOf } from '../../../lib/invoices';
import { useOwedRefunds } from '../../../lib/staffPayments';
import RefundsSheet from './RefundsSheet';

/** Staff's button to make the refunds owed on these invoices, shown while there are any. */
const RefundTogether = ({ invoiceIds, ...button }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const refunds = useOwedRefunds(invoiceIds).data?.items ?? [];

  return (
    <>
      {refunds.length > 0 && (
        <Button
          icon="arrow-undo"
          label={t('invoices.refunds.together.open', { amount: sumOf(refunds, 'amount_cents') })}
          onPress={() => setOpen(true)}
          {...button}
        />
      )}
      {isOpen && <RefundsSheet invoiceIds={invoiceIds} onClose={() => setOpen(false)} />}
    </>
  );
};

export default RefundTogether;
