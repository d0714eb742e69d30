import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { emailInvoice } from '../../../lib/staffInvoices';

/** What staff do with an invoice now and then. `onRecord` is given when no bar offers it. */
const StaffActions = ({ invoice, onRecord }) => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const canRecord = invoice.can_record_payment && Boolean(onRecord);
  const email = invoice.email_to;
  const paper = invoice.credit_note ?? invoice;
  const label = t(invoice.credit_note ? 'invoices.email.creditNote' : 'invoices.email.invoice');

  return (
    <>
      {(canRecord || Boolean(email)) && (
        <Menu>
          {Boolean(email) && <MenuRow icon="mail" label={label} onPress={() => setAsking(true)} />}
          {canRecord && (
            <MenuRow
              icon="cash"
              tone="success"
              label={t('invoices.settle.payment.title')}
              detail={invoice.balance_cents === 0 && t('invoices.settle.notDue')}
              onPress={onRecord}
            />
          )}
        </Menu>
      )}
      {isAsking && (
        <ConfirmDialog
          icon="mail-outline"
          tone="primary"
          title={label}
          text={t('invoices.email.text', { number: paper.number, email })}
          confirmLabel={t('invoices.email.send')}
          label={`${label} · ${paper.number}`}
          writeKey={`email-invoice:${invoice.id}`}
          perform={(write) => emailInvoice(invoice.id, write)}
          done={(sent) => [t('invoices.email.done'), sent.email]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default StaffActions;
