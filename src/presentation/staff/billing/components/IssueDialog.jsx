import { useTranslation } from 'react-i18next';

import PriceRows from '../../../../components/cards/PriceRows';
import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { issueInvoice } from '../../../../lib/staffInvoices';
import { previewPrice } from '../../../../utils/invoicePreview';

const IssueDialog = ({ form, draft, rate, onIssued, onClose }) => {
  const { t } = useTranslation();
  const { client, lines, dueDate } = draft;

  return (
    <ConfirmDialog
      icon="receipt-outline"
      tone="primary"
      title={t('invoices.new.confirm.title', { name: client.company_name ?? client.full_name })}
      text={t('invoices.new.confirm.text', { day: dueDate })}
      confirmLabel={t('invoices.new.confirm.action')}
      cancelLabel={t('common.edit')}
      form={form}
      perform={(write) => issueInvoice(draft, write)}
      done={({ number }) => t('invoices.new.issued', { number })}
      onDone={onIssued}
      onClose={onClose}
    >
      <PriceRows price={previewPrice(lines, rate)} />
    </ConfirmDialog>
  );
};

export default IssueDialog;
