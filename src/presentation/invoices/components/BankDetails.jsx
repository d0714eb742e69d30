import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { friendlyFormatIBAN } from 'ibantools';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import Card from '../../../components/cards/Card';
import Notice from '../../../components/feedback/Notice';
import { showSuccess } from '../../../components/feedback/toast';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { useViewer } from '../../../lib/home';
import { sumOf } from '../../../lib/invoices';
import { formatMoney, formatMoneyInput } from '../../../utils/format';

// What a transfer's 140 characters can hold.
const MAX_NUMBERS = 10;

const referenceOf = (numbers) =>
  numbers.length > MAX_NUMBERS ? `${numbers[0]} ... ${numbers.at(-1)}` : numbers.join('\n');

/** How to pay these invoices without a card, if the centre accepts that. */
const BankDetails = ({ invoices, byCard, onLeave }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const centre = useViewer().data?.centre;
  const number = referenceOf(invoices.map((invoice) => invoice.number));
  if (!centre || (byCard && !(centre.iban && invoices.every((invoice) => invoice.takes_transfer))))
    return null;

  if (!centre.iban) {
    const subject = t('invoices.bank.askSubject', { number: invoices[0].number });
    return (
      <Notice title={t('invoices.bank.atDesk')} text={t('invoices.bank.atDeskHint')}>
        <Button
          small
          icon="chatbubble-outline"
          label={t('invoices.bank.ask')}
          onPress={() => {
            onLeave?.();
            navigation.navigate('NewThread', { subject });
          }}
        />
      </Notice>
    );
  }

  const copy = async (value) => {
    if (await setStringAsync(value)) showSuccess(t('invoices.bank.copied'), value);
  };
  const cents = sumOf(invoices, 'balance_cents');
  // A label, a value and, where it differs, what a banking app wants pasted.
  const details = [
    [t('invoices.bank.holder'), centre.legal_name ?? centre.name],
    [t('invoices.bank.iban'), friendlyFormatIBAN(centre.iban)],
    [t('invoices.bank.bic'), centre.bic],
    [t('invoices.bank.reference'), number, number.replaceAll('\n', ' ')],
    [t('invoices.bank.amount'), formatMoney(cents), formatMoneyInput(cents)],
  ].filter(([, value]) => value);

  return (
    <Card icon="swap-horizontal" title={t('invoices.bank.title')}>
      {details.map(([label, value, copied = value]) => (
        <Row key={label}>
          <Stack gap="xxs" fill>
            <Text variant="caption" color="hint">
              {label}
            </Text>
            <Text variant="strong" selectable>
              {value}
            </Text>
          </Stack>
          <IconButton
            variant="secondary"
            icon="copy-outline"
            label={t('invoices.bank.copy', { label })}
            onPress={() => copy(copied)}
          />
        </Row>
      ))}
      <Notice text={t('invoices.bank.hint', { count: invoices.length })} />
    </Card>
  );
};

export default BankDetails;
