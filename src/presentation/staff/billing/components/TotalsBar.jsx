import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../../components/buttons/Button';
import Notice from '../../../../components/feedback/Notice';
import BottomBar from '../../../../components/layout/BottomBar';
import Row from '../../../../components/layout/Row';
import Text from '../../../../components/text/Text';
import { useOnline } from '../../../../lib/core/connection';
import { formatMoney } from '../../../../utils/format';
import { previewPrice } from '../../../../utils/invoicePreview';
import { figuresOf } from './invoiceRules';

/** The totals of the lines as they are typed, and the way on. */
const TotalsBar = ({ form, rate, onSubmit }) => {
  const { t } = useTranslation();
  const lines = useWatch({ control: form.control, name: 'lines' });
  const price = previewPrice(lines.map(figuresOf), rate);
  const isNegative = price.ht_cents < 0;

  return (
    <BottomBar>
      {isNegative && <Notice role="alert" tone="danger" text={t('invoices.new.negative')} />}
      <Row wrap justify="space-between">
        <View>
          <Text variant="amount">{formatMoney(price.ttc_cents)}</Text>
          <Text variant="caption" color="secondary">
            {t('invoices.new.breakdown', { ht: price.ht_cents, vat: price.vat_cents })}
          </Text>
        </View>
        <Button
          fill
          label={t('invoices.new.review')}
          disabled={!useOnline() || isNegative}
          onPress={onSubmit}
        />
      </Row>
    </BottomBar>
  );
};

export default TotalsBar;
