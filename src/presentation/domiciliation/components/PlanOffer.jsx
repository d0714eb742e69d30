import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { formatMoney } from '../../../utils/format';
import { planWord } from '../../shared/domiciliation/fileFacts';

const PlanOffer = ({ offer: { plan, price, saving_cents: saving } }) => {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" align="flex-start">
      <Text variant="overline" color="lagoon">
        {planWord(plan)}
      </Text>
      <View>
        <Text variant="amount">{formatMoney(price.ht_cents)}</Text>
        <Text variant="label" color="secondary">
          {planWord(plan, 'unit')}
        </Text>
        <Text variant="caption" color="hint">
          {t('common.price.ttc', { amount: price.ttc_cents })}
        </Text>
      </View>
      {saving > 0 && (
        <Text variant="pill" color="success">
          {t('domiciliation.plan.saving', { amount: saving })}
        </Text>
      )}
    </Stack>
  );
};

export default PlanOffer;
