import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/buttons/ActionButton';
import Card from '../../../components/cards/Card';
import InfoRow from '../../../components/cards/InfoRow';
import Notice from '../../../components/feedback/Notice';
import DraftNotice from '../../../components/forms/DraftNotice';
import Divider from '../../../components/layout/Divider';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import QueryPlaceholder from '../../../components/lists/QueryPlaceholder';
import Sheet from '../../../components/modals/Sheet';
import Text from '../../../components/text/Text';
import { useAction } from '../../../lib/core/useAction';
import { idsOf, sumOf } from '../../../lib/invoices';
import { recordRefunds, refundToCards, useOwedRefunds } from '../../../lib/staffPayments';
import { formatMoney } from '../../../utils/format';
import { toDay } from '../../../utils/time';
import SettlementFields, { useSettlementForm } from './SettlementFields';

const Summary = ({ refunds }) => {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs" justify="space-between">
      <Text variant="cardTitle">{t('invoices.refunds.count', { count: refunds.length })}</Text>
      <Text variant="amount">{formatMoney(sumOf(refunds, 'amount_cents'))}</Text>
    </Row>
  );
};

const ToTheCards = ({ refunds }) => {
  const { t } = useTranslation();
  const [made, setMade] = useState(0);
  const label = t('invoices.refunds.together.toCards');
  const action = useAction((refundIds) => refundToCards(refundIds, setMade), {
    key: 'card-refunds',
    label,
    done: ({ count }) => t('invoices.refunds.sent', { count }),
  });

  return (
    <Card icon="card" title={t('invoices.refunds.together.byCard')}>
      <Summary refunds={refunds} />
      <ActionButton
        action={action}
        label={
          action.busy && made > 0
            ? t('invoices.refunds.together.progress', { made, total: action.input.length })
            : label
        }
        onPress={() => action.run(idsOf(refunds))}
      />
    </Card>
  );
};

const ByHand = ({ refunds }) => {
  const { t } = useTranslation();
  const form = useSettlementForm('together');
  const label = t('invoices.refunds.together.mark');
  const action = useAction(
    (settlement, write) => recordRefunds(idsOf(refunds), settlement, write),
    {
      form,
      label,
      done: ({ count }) => t('invoices.settle.refund.done', { count }),
    },
  );

  return (
    <Card icon="swap-horizontal" title={t('invoices.refunds.together.byHand')}>
      <DraftNotice form={form} />
      <Stack gap="sm">
        {refunds.map((refund) => (
          <InfoRow
            key={refund.id}
            label={refund.buyer_name}
            value={formatMoney(refund.amount_cents)}
          />
        ))}
      </Stack>
      <Divider />
      <Summary refunds={refunds} />
      <SettlementFields
        form={form}
        kind="refund"
        earliest={toDay(refunds.at(-1).created_at)}
        offersCard={refunds.every((refund) => refund.paid_by === 'card')}
      />
      <Notice tone="warning" text={t('invoices.settle.final')} />
      <ActionButton action={action} label={label} onPress={form.handleSubmit(action.run)} />
    </Card>
  );
};

/** Makes the refunds owed on `invoiceIds`, or else all that are owed. */
const RefundsSheet = ({ invoiceIds, onClose }) => {
  const { t } = useTranslation();
  const query = useOwedRefunds(invoiceIds);
  const refunds = query.data?.items ?? [];
  const toCards = refunds.filter((refund) => refund.by_processor);
  const byHand = refunds.filter((refund) => !refund.by_processor);

  const isDone = query.isFetchedAfterMount && query.data?.items.length === 0;
  useEffect(() => {
    if (isDone) onClose();
  }, [isDone, onClose]);

  return (
    <Sheet title={t('invoices.refunds.together.title')} onClose={onClose}>
      {refunds.length === 0 && <QueryPlaceholder query={query} cards={1} />}
      {toCards.length > 0 && <ToTheCards refunds={toCards} />}
      {byHand.length > 0 && <ByHand refunds={byHand} />}
    </Sheet>
  );
};

export default RefundsSheet;
