import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import Card from '../../../../components/cards/Card';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import StatusPill from '../../../../components/pills/StatusPill';
import Text from '../../../../components/text/Text';
import { formatMoney } from '../../../../utils/format';

const OwedCard = ({ client: { id: userId, owed } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLate = owed.overdue_cents > 0;

  return (
    <Card stripe={(isLate && 'danger') || (owed.count > 0 ? 'warning' : 'success')}>
      <Row wrap gap="sm" justify="space-between">
        <Stack gap="xxs">
          <Text variant="caption" color="secondary">
            {t('staffClients.client.unpaid', { count: owed.count })}
          </Text>
          <Text variant="amount">{formatMoney(owed.cents)}</Text>
        </Stack>
        {isLate && (
          <StatusPill
            tone="danger"
            label={t('staffClients.client.overdue', { amount: owed.overdue_cents })}
          />
        )}
      </Row>
      <Row wrap gap="sm">
        <Button
          small
          fill
          variant="secondary"
          label={t('staffClients.client.allInvoices')}
          onPress={() => navigation.navigate('StaffInvoices', { userId })}
        />
        <Button
          small
          fill
          label={t('staffClients.client.newInvoice')}
          onPress={() => navigation.navigate('StaffNewInvoice', { userId })}
        />
      </Row>
    </Card>
  );
};

export default OwedCard;
