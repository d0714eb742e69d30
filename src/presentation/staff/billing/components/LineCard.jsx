import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/buttons/IconButton';
import Card from '../../../../components/cards/Card';
import TextField from '../../../../components/inputs/TextField';
import Row from '../../../../components/layout/Row';
import Text from '../../../../components/text/Text';
import { formatMoney } from '../../../../utils/format';
import { figuresOf } from './invoiceRules';

const LineCard = ({ form, index, onRemove }) => {
  const { t } = useTranslation();
  const name = `lines.${index}`;
  const line = useWatch({ control: form.control, name });
  const { qty, unitCents } = figuresOf(line);
  const number = index + 1;

  return (
    <Card>
      <Row>
        <Text variant="overline" color="hint" role="heading" fill>
          {t(line?.isDiscount ? 'invoices.new.discount' : 'invoices.new.line', { number })}
        </Text>
        <Text variant="cardTitle">{formatMoney(qty * unitCents)}</Text>
        {onRemove && (
          <IconButton
            variant="danger"
            icon="trash-outline"
            label={t('invoices.new.removeLine', { number })}
            onPress={onRemove}
          />
        )}
      </Row>
      <TextField
        form={form}
        name={`${name}.label`}
        label={t('invoices.new.label')}
        placeholder={t('invoices.new.labelExample')}
      />
      <Row align="flex-start">
        <TextField
          form={form}
          name={`${name}.qty`}
          label={t('invoices.new.quantity')}
          kind="digits"
          selectTextOnFocus
          fill
        />
        <TextField
          form={form}
          name={`${name}.unitCents`}
          label={t(line?.isDiscount ? 'invoices.new.amountOff' : 'invoices.new.unitPrice')}
          kind="amount"
          fill
        />
      </Row>
    </Card>
  );
};

export default LineCard;
