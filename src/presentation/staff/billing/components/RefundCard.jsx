import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import Row from '../../../../components/layout/Row';
import Tag from '../../../../components/pills/Tag';
import IconText from '../../../../components/text/IconText';
import { wordFor } from '../../../../utils/codes';
import { refundLabel } from '../../../shared/invoices/RefundModal';
import { methodIcon, methodName } from '../../../shared/invoices/methods';
import QueueCard from './QueueCard';

const RefundCard = ({ refund, onRefund }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refunded_at: refundedAt, paid_by: paidBy, method } = refund;

  return (
    <QueueCard
      stripe={refundedAt ? 'success' : 'warning'}
      name={refund.buyer_name}
      lines={[
        [refund.label, 'text'],
        [
          t('invoices.refunds.since', { number: refund.invoice_number, day: refund.created_at }),
          'hint',
        ],
      ]}
      cents={refund.amount_cents}
      action={
        refundedAt ? (
          <IconText icon="checkmark-circle" color="success" variant="label">
            {t('invoices.refunds.madeOn', { day: refundedAt })}
          </IconText>
        ) : (
          <Button small label={refundLabel(refund, t)} onPress={onRefund} />
        )
      }
      onOpen={() => navigation.navigate('Invoice', { invoiceId: refund.invoice_id })}
    >
      <Row wrap gap="sm">
        <Tag label={wordFor('invoices.refunds.causes', refund.cause)} />
        <Tag
          icon={methodIcon(method ?? paidBy)}
          label={method ? wordFor('invoices.refunds.by', method) : methodName(paidBy)}
        />
      </Row>
    </QueueCard>
  );
};

export default RefundCard;
