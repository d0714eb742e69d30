import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import ReasonSheet from '../../../components/modals/ReasonSheet';
import { voidInvoice } from '../../../lib/staffInvoices';

const VoidButton = ({ invoice }) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const title = t('invoices.void.title');
  const consequence = invoice.paid_cents > 0 ? 'withRefund' : 'plain';

  return (
    <>
      {invoice.can_void && (
        <Button variant="danger" label={title} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ReasonSheet
          title={title}
          subtitle={invoice.number}
          consequence={t(`invoices.void.consequence.${consequence}`, {
            amount: invoice.total_ttc_cents,
          })}
          confirmLabel={t('invoices.void.confirm')}
          draftKey={`void-invoice:${invoice.id}`}
          perform={(reason) => voidInvoice(invoice.id, reason)}
          done={t('invoices.void.done')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default VoidButton;
