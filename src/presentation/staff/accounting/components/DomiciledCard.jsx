import { useTranslation } from 'react-i18next';

import Divider from '../../../../components/layout/Divider';
import Stack from '../../../../components/layout/Stack';
import { chart, colors, scenery } from '../../../../constants/theme';
import { formatNumber } from '../../../../utils/format';
import { kindOf } from '../../../shared/invoices/invoiceKinds';
import BarChart from '../charts/BarChart';
import LegendRow from '../charts/LegendRow';
import TrendChart from '../charts/TrendChart';
import { sum } from '../charts/scale';
import { monthColumn } from '../charts/wording';
import FigureCard from './FigureCard';

const MOVEMENTS = { arrivals: colors.lagoon, departures: scenery.coral };

const DomiciledCard = ({ months }) => {
  const { t } = useTranslation();
  const companies = (month) => t('accounting.domiciled.companies', { count: month.companies });
  const nameOf = (movement) => t(`accounting.domiciled.${movement}`);

  return (
    <FigureCard
      look={kindOf({ kind: 'domiciliation' }).look}
      title={t('accounting.domiciled.title')}
      summary={companies(months.at(-1))}
      isEmpty={!months.some((month) => month.companies + month.departures > 0)}
      emptyText={t('accounting.domiciled.empty')}
    >
      <TrendChart
        columns={months.map((month) => ({
          ...monthColumn(month.month, [companies(month)]),
          value: month.companies,
        }))}
        color={colors.lagoon}
        formatTick={formatNumber}
      />
      <Divider />
      <BarChart
        columns={months.map((month) => ({
          ...monthColumn(
            month.month,
            Object.keys(MOVEMENTS).map((movement) => `${nameOf(movement)} ${month[movement]}`),
          ),
          values: [month.arrivals, -month.departures],
        }))}
        fills={Object.values(MOVEMENTS)}
        height={chart.height.sm}
        formatTick={(count) => formatNumber(Math.abs(count))}
      />
      <Stack gap="sm">
        {Object.entries(MOVEMENTS).map(([movement, color]) => (
          <LegendRow
            key={movement}
            color={color}
            label={nameOf(movement)}
            value={formatNumber(sum(months.map((month) => month[movement])))}
          />
        ))}
      </Stack>
    </FigureCard>
  );
};

export default DomiciledCard;
