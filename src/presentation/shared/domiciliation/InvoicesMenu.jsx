import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Menu from '../../../components/cards/Menu';
import InvoiceRow from '../invoices/InvoiceRow';

const InvoicesMenu = ({ file, onSeeAll }) => {
  const { t } = useTranslation();
  return (
    file.invoices.length > 0 && (
      <Menu title={t('domiciliation.invoices')}>
        {file.invoices.map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
        {file.invoice_count > file.invoices.length && (
          <Button variant="link" label={t('domiciliation.allInvoices')} onPress={onSeeAll} />
        )}
      </Menu>
    )
  );
};

export default InvoicesMenu;
