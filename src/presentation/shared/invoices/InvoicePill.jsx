import { useTranslation } from 'react-i18next';

import StatusPill from '../../../components/pills/StatusPill';
import { wordFor } from '../../../utils/codes';
import { invoiceTone, standingOf } from './standing';

const InvoicePill = ({ invoice }) => {
  // Only so as to follow a change of language.
  useTranslation();
  return (
    <StatusPill
      tone={invoiceTone(invoice)}
      label={wordFor('invoices.standing', standingOf(invoice))}
    />
  );
};

export default InvoicePill;
