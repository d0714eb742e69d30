import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import FormBody from '../../../../components/forms/FormBody';
import DateField from '../../../../components/inputs/DateField';
import Screen from '../../../../components/layout/Screen';
import Stack from '../../../../components/layout/Stack';
import { MAX_INVOICE_LINES } from '../../../../constants/limits';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { addDays } from '../../../../utils/time';
import ClientField from '../../../shared/clients/ClientField';
import IssueDialog from './IssueDialog';
import LineCard from './LineCard';
import TotalsBar from './TotalsBar';
import { BLANK_LINE, DISCOUNT_LINE, invoiceSchema } from './invoiceRules';

/** `firstLine` prefills the form, which then has a draft of its own. */
const InvoiceForm = ({ client = null, firstLine, centre, today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [checked, setChecked] = useState(null);
  const form = useSchemaForm(
    invoiceSchema(today),
    {
      client,
      lines: [{ ...BLANK_LINE, ...firstLine }],
      serviceDate: today,
      dueDate: addDays(today, centre.payment_days),
    },
    `new-invoice:${client?.id ?? ''}${firstLine?.label ?? ''}`,
    { given: client && { client } },
  );
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });

  return (
    <Screen
      title={t('invoices.new.title')}
      footer={
        <TotalsBar form={form} rate={centre.vat_rate_bp} onSubmit={form.handleSubmit(setChecked)} />
      }
    >
      <FormBody form={form}>
        <ClientField form={form} name="client" />
        {fields.map(({ id }, index) => (
          <LineCard
            key={id}
            form={form}
            index={index}
            onRemove={fields.length > 1 && (() => remove(index))}
          />
        ))}
        {fields.length < MAX_INVOICE_LINES && (
          <Stack gap="xs">
            <Button
              variant="secondary"
              icon="add"
              label={t('invoices.new.addLine')}
              onPress={() => append(BLANK_LINE)}
            />
            <Button
              variant="link"
              icon="pricetag-outline"
              label={t('invoices.new.addDiscount')}
              onPress={() =>
                append(DISCOUNT_LINE, { focusName: `lines.${fields.length}.unitCents` })
              }
            />
          </Stack>
        )}
        <DateField form={form} name="serviceDate" label={t('invoices.dates.service')} />
        <DateField form={form} name="dueDate" label={t('invoices.dates.due')} min={today} />
      </FormBody>
      {checked && (
        <IssueDialog
          form={form}
          draft={checked}
          rate={centre.vat_rate_bp}
          onIssued={({ id }) => navigation.replace('Invoice', { invoiceId: id })}
          onClose={() => setChecked(null)}
        />
      )}
    </Screen>
  );
};

export default InvoiceForm;
