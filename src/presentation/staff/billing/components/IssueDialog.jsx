import { useTranslation } from 'react-i18next';

import PriceRows from '../../../../components/cards/PriceRows';
import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import { issueInvoice } from '../../../../lib/staffInvoices';
import { previewPrice } from '../../../../utils/invoicePreview';

const IssueDialog = ({ draft, rate, onIssued, onClose }) => {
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
      perform={() => issueInvoice(draft)}
      onDone={onIssued}
      onClose={onClose}
    >
      <PriceRows price={previewPrice(lines, rate)} />
    </ConfirmDialog>
  );
};

export default IssueDialog;
