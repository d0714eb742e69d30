import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import Touchable from '../../../../components/buttons/Touchable';
import Card from '../../../../components/cards/Card';
import ErrorNotice from '../../../../components/feedback/ErrorNotice';
import Divider from '../../../../components/layout/Divider';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Avatar from '../../../../components/pills/Avatar';
import Icon from '../../../../components/text/Icon';
import Text from '../../../../components/text/Text';
import { useAction } from '../../../../lib/core/useAction';
import { remindClients } from '../../../../lib/staffInvoices';
import { formatMoney } from '../../../../utils/format';

const LateClientCard = ({ client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = client.company_name ?? client.full_name;
  const label = t('invoices.reminders.one');
  const remind = useAction(remindClients, {
    key: `remind:${client.id}`,
    label: `${label} · ${name}`,
    done: ({ count }) => [t('invoices.reminders.sent', { count }), name],
  });
  const last = client.reminded_at ? 'last' : 'never';

  return (
    <Card stripe="danger">
      <Touchable
        onPress={() =>
          navigation.navigate('StaffInvoices', { userId: client.id, filter: 'overdue' })
        }
      >
        <Row>
          <Avatar name={name} />
          <Stack gap="xxs" fill>
            <Text variant="cardTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="danger">
              {t('invoices.reminders.since', { count: client.count, day: client.due_date })}
            </Text>
            <Text variant="caption" color="hint">
              {t(`invoices.reminders.${client.email ? last : 'noEmail'}`, {
                day: client.reminded_at,
              })}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size="sm" color="outline" />
        </Row>
      </Touchable>
      <Divider />
      <ErrorNotice error={remind.error} />
      <Row wrap gap="sm" justify="space-between">
        <Text variant="amount">{formatMoney(client.cents)}</Text>
        {client.email ? (
          <Button
            small
            variant="secondary"
            icon="mail"
            label={label}
            busy={remind.busy}
            disabled={remind.offline}
            onPress={() => remind.run(client.id)}
          />
        ) : (
          <Button
            small
            variant="neutral"
            label={t('invoices.reminders.openClient')}
            onPress={() => navigation.navigate('StaffClient', { userId: client.id })}
          />
        )}
      </Row>
    </Card>
  );
};

export default LateClientCard;
