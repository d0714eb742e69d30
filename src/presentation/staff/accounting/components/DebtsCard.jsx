import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import InfoRow from '../../../../components/cards/InfoRow';
import Divider from '../../../../components/layout/Divider';
import { chart, colors } from '../../../../constants/theme';
import { formatMoney } from '../../../../utils/format';
import Meter from '../charts/Meter';
import { shareOf, sum } from '../charts/scale';
import FigureCard from './FigureCard';

const isLate = (band) => band.from_days !== null;

const ageOf = (band) => {
  if (!isLate(band)) return 'notDue';
  return band.to_days === null ? 'lateBeyond' : 'late';
};

const DebtsCard = ({ bands, refundsCents }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = sum(bands.map(({ cents }) => cents));

  return (
    <FigureCard
      look={{ icon: 'hourglass', tone: 'warning' }}
      title={t('accounting.debts.title')}
      summary={t('accounting.debts.summary', {
        amount: total,
        count: sum(bands.map(({ count }) => count)),
      })}
      isEmpty={total + refundsCents === 0}
      emptyText={t('accounting.debts.empty')}
    >
      {bands.map((band, index) => (
        <Meter
          key={index}
          accessible
          label={t(`accounting.debts.${ageOf(band)}`, band)}
          value={formatMoney(band.cents)}
          share={shareOf(band.cents, total)}
          color={chart.ages[index] ?? colors.danger}
        />
      ))}
      {refundsCents > 0 && (
        <>
          <Divider />
          <InfoRow label={t('accounting.debts.refunds')} value={formatMoney(refundsCents)} />
        </>
      )}
      {bands.some((band) => isLate(band) && band.count > 0) && (
        <Button
          variant="secondary"
          label={t('accounting.debts.open')}
          onPress={() => navigation.navigate('StaffInvoices', { filter: 'overdue' })}
        />
      )}
    </FigureCard>
  );
};

export default DebtsCard;
