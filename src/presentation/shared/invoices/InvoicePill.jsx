import { useTranslation } from 'react-i18next';

import StatusPill from '../../../components/pills/StatusPill';

const TONES = {
  unpaid: 'warning',
  processing: 'primary',
  paid: 'success',
  void: 'neutral',
  overdue: 'danger',
};

const standingOf = ({ status, overdue }) => (overdue && status === 'unpaid' ? 'overdue' : status);

export const invoiceTone = (invoice) => TONES[standingOf(invoice)];

const InvoicePill = ({ invoice }) => {
  const { t } = useTranslation();
  return (
    <StatusPill tone={invoiceTone(invoice)} label={t(`common.invoice.${standingOf(invoice)}`)} />
  );
};

export default InvoicePill;
