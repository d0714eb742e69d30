import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Card from '../../../components/cards/Card';
import Row from '../../../components/layout/Row';
import Text from '../../../components/text/Text';
import { idsOf } from '../../../lib/invoices';
import { toggled } from '../../../utils/toggled';
import InvoiceTick from './InvoiceTick';

/** The client's other invoices that a payment may also cover, folded until asked for. */
const OtherInvoices = ({ invoices, chosenIds, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(chosenIds.length > 0);
  const isAll = invoices.every(({ id }) => chosenIds.includes(id));

  if (!isOpen) {
    return (
      <Button
        small
        variant="secondary"
        icon="add"
        label={t('invoices.settle.addOthers', { count: invoices.length })}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <Card>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="overline" color="hint" role="heading">
          {t('invoices.settle.alsoFor')}
        </Text>
        {invoices.length > 1 && (
          <Button
            variant="link"
            label={t(isAll ? 'invoices.together.none' : 'invoices.together.all')}
            onPress={() => onChange(isAll ? [] : idsOf(invoices))}
          />
        )}
      </Row>
      {invoices.map((invoice) => (
        <InvoiceTick
          key={invoice.id}
          invoice={invoice}
          checked={chosenIds.includes(invoice.id)}
          onChange={() => onChange(toggled(chosenIds, invoice.id))}
        />
      ))}
    </Card>
  );
};

export default OtherInvoices;
