import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import IconBadge from '../../../components/pills/IconBadge';
import Text from '../../../components/text/Text';
import { formatMoney } from '../../../utils/format';
import Paper, { PaperLine, PaperReference } from './Paper';

/** One payment, with the share of it that each invoice took. */
const Receipt = ({ receipt }) => {
  const { t } = useTranslation();
  const thanks = t('invoices.pay.succeeded');
  useAnnouncement(thanks);

  return (
    <Paper
      tone="success"
      head={
        <>
          <IconBadge solid icon="checkmark" tone="success" />
          <Text variant="hero">{formatMoney(receipt.amount_cents)}</Text>
          <Text variant="label" color="success" align="center">
            {thanks}
          </Text>
          <PaperReference reference={receipt.reference} />
        </>
      }
    >
      {receipt.refund_cents > 0 && (
        <Notice icon="arrow-undo" text={t('invoices.together.notDue', receipt)} />
      )}
      {receipt.invoices
        .filter((invoice) => invoice.share_cents > 0)
        .map((invoice) => (
          <PaperLine
            key={invoice.id}
            label={invoice.label}
            detail={invoice.number}
            cents={invoice.share_cents}
          />
        ))}
    </Paper>
  );
};

export default Receipt;
