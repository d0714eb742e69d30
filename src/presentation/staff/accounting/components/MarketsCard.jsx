import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Touchable from '../../../../components/buttons/Touchable';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Text from '../../../../components/text/Text';
import { formatMoney } from '../../../../utils/format';
import { kindOf } from '../../../shared/invoices/invoiceKinds';
import Ring from '../charts/Ring';
import { shareOf, sum } from '../charts/scale';
import FigureCard from './FigureCard';
import Folded from './Folded';

const { look } = kindOf({ kind: 'stall' });

const MarketsCard = ({ markets }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FigureCard
      look={look}
      title={t('accounting.markets.title')}
      summary={t('accounting.markets.summary', {
        count: markets.length,
        amount: sum(markets.map((market) => market.ht_cents)),
      })}
      isEmpty={markets.length === 0}
      emptyText={t('accounting.markets.empty')}
    >
      <Folded>
        {markets.map((market) => (
          <Touchable
            key={market.id}
            onPress={() => navigation.navigate('StaffEvent', { eventId: market.id })}
          >
            <Row>
              <Ring share={shareOf(market.sold, market.spots)} tone={look.tone} />
              <Stack gap="xxs" fill>
                <Text variant="strong" numberOfLines={2}>
                  {market.title}
                </Text>
                <Row wrap gap="xxs" justify="space-between">
                  <Text variant="caption" color="secondary">
                    {t('accounting.markets.fill', market)}
                  </Text>
                  <Text variant="label">{formatMoney(market.ht_cents)}</Text>
                </Row>
              </Stack>
            </Row>
          </Touchable>
        ))}
      </Folded>
    </FigureCard>
  );
};

export default MarketsCard;
