import { useTranslation } from 'react-i18next';

import PriceRows from '../../../../components/cards/PriceRows';
import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { issueInvoice } from '../../../../lib/staffInvoices';
import { previewPrice } from '../../../../utils/invoicePreview';
import { signed } from './invoiceRules';

const IssueDialog = ({ form, draft, rate, onIssued, onClose }) => {
  const { t } = useTranslation();
  const { client, dueDate } = draft;
  const lines = draft.lines.map(signed);
  const price = previewPrice(lines, rate);

  return (
    <ConfirmDialog
      icon="receipt-outline"
      tone="primary"
      title={t('invoices.new.confirm.title', { name: client.company_name ?? client.full_name })}
      text={t(price.ttc_cents > 0 ? 'invoices.new.confirm.text' : 'invoices.new.confirm.free', {
        day: dueDate,
      })}
      confirmLabel={t('invoices.new.confirm.action')}
      cancelLabel={t('common.edit')}
      form={form}
      perform={(write) => issueInvoice({ ...draft, lines }, price.ttc_cents, write)}
      done={({ number }) => t('invoices.new.issued', { number })}
      onDone={onIssued}
      onClose={onClose}
    >
      <PriceRows price={price} />
    </ConfirmDialog>
  );
};

export default IssueDialog;
