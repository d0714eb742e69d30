import { useTranslation } from 'react-i18next';

import RoofCard from '../../../components/brand/RoofCard';
import IconButton from '../../../components/buttons/IconButton';
import Columns from '../../../components/layout/Columns';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import { useFigures } from '../../../lib/staffAccounting';
import DebtsCard from './components/DebtsCard';
import DomiciledCard from './components/DomiciledCard';
import MarketsCard from './components/MarketsCard';
import OccupancyCard from './components/OccupancyCard';
import RevenueCard, { revenueOf } from './components/RevenueCard';

const FiguresScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useFigures();

  return (
    <Screen
      title={t('accounting.figures.title')}
      action={
        <IconButton
          icon="share-outline"
          label={t('accounting.export.title')}
          onPress={() => navigation.navigate('StaffExport')}
        />
      }
    >
      <QueryView query={query}>
        {(figures) => (
          <ScrollBody tabIndex={0} usesWidth query={query}>
            <RoofCard
              label={t('accounting.figures.revenue')}
              cents={revenueOf(figures.revenue)}
              pill={{
                tone: 'primary',
                label: t('accounting.figures.thisMonth', {
                  amount: revenueOf(figures.revenue.slice(-1)),
                }),
              }}
            />
            <Columns>
              <>
                <RevenueCard months={figures.revenue} />
                <DebtsCard bands={figures.owed} refundsCents={figures.refunds_owed_cents} />
                <MarketsCard markets={figures.markets} />
              </>
              <>
                <OccupancyCard occupancy={figures.occupancy} today={figures.today} />
                <DomiciledCard months={figures.domiciled} />
              </>
            </Columns>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};

export default FiguresScreen;
