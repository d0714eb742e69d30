import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import Touchable from '../../../../components/buttons/Touchable';
import Card from '../../../../components/cards/Card';
import Divider from '../../../../components/layout/Divider';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Avatar from '../../../../components/pills/Avatar';
import Tag from '../../../../components/pills/Tag';
import Icon from '../../../../components/text/Icon';
import IconText from '../../../../components/text/IconText';
import Text from '../../../../components/text/Text';
import { wordFor } from '../../../../utils/codes';
import { formatMoney } from '../../../../utils/format';
import { methodIcon, methodName } from '../../../shared/invoices/methods';

const RefundCard = ({ refund, onRefund }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refunded_at: refundedAt, paid_by: paidBy, method } = refund;

  return (
    <Card stripe={refundedAt ? 'success' : 'warning'}>
      <Touchable onPress={() => navigation.navigate('Invoice', { invoiceId: refund.invoice_id })}>
        <Row>
          <Avatar name={refund.buyer_name} />
          <Stack gap="xxs" fill>
            <Text variant="cardTitle" numberOfLines={2}>
              {refund.buyer_name}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {refund.label}
            </Text>
            <Text variant="caption" color="hint">
              {t('invoices.refunds.since', {
                number: refund.invoice_number,
                day: refund.created_at,
              })}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size="sm" color="outline" />
        </Row>
      </Touchable>
      <Row wrap gap="sm">
        <Tag label={wordFor('invoices.refunds.causes', refund.cause)} />
        <Tag
          icon={methodIcon(method ?? paidBy)}
          label={method ? wordFor('invoices.refunds.by', method) : methodName(paidBy)}
        />
      </Row>
      <Divider />
      <Row wrap gap="sm" justify="space-between">
        <Text variant="amount">{formatMoney(refund.amount_cents)}</Text>
        {refundedAt ? (
          <IconText icon="checkmark-circle" color="success" variant="label">
            {t('invoices.refunds.madeOn', { day: refundedAt })}
          </IconText>
        ) : (
          <Button
            small
            label={t(refund.by_processor ? 'invoices.refunds.refund' : 'invoices.refunds.mark')}
            onPress={onRefund}
          />
        )}
      </Row>
    </Card>
  );
};

export default RefundCard;
