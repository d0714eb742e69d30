import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Row from '../../../components/layout/Row';
import Text from '../../../components/text/Text';
import { formatMoney } from '../../../utils/format';

/** What will be billed, over its split into price and VAT. Children follow the amount. */
const Total = ({ price, children }) => {
  const { t } = useTranslation();
  return (
    <View>
      <Row gap="xs">
        <Text variant="amount">{formatMoney(price.ttc_cents)}</Text>
        <Text variant="pill" color="secondary">
          {t('rooms.prices.ttc')}
        </Text>
        {children}
      </Row>
      <Text variant="caption" color="secondary">
        {t('rooms.prices.split', price)}
      </Text>
    </View>
  );
};

export default Total;
