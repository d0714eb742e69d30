import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Divider from '../../../../components/layout/Divider';
import Stack from '../../../../components/layout/Stack';
import Text from '../../../../components/text/Text';
import { chart, colors } from '../../../../constants/theme';
import { wordFor } from '../../../../utils/codes';
import { formatMoney } from '../../../../utils/format';
import BarChart from '../charts/BarChart';
import LegendRow from '../charts/LegendRow';
import { sum } from '../charts/scale';
import { formatAxisEuros, monthColumn, monthName } from '../charts/wording';
import FigureCard from './FigureCard';
import MonthStepper from './MonthStepper';

const FILLS = {
  room: colors.primary,
  stall: colors.accent,
  domiciliation: colors.lagoon,
  other: colors.sun,
};

const fillOf = (activity) => FILLS[activity] ?? colors.outline;
const nameOf = (activity) => wordFor('accounting.activities', activity);
const amountsOf = (months) => months.flatMap((month) => Object.values(month.ht_cents));

export const revenueOf = (months) => sum(amountsOf(months));

const RevenueCard = ({ months }) => {
  const { t } = useTranslation();
  // One past the last month stands for them all.
  const [place, setPlace] = useState(months.length);
  const picked = months[place];
  const shown = picked ? [picked] : months;
  const activities = Object.keys({ ...FILLS, ...months[0].ht_cents });

  const columns = months.map(({ month, ht_cents: cents }) => ({
    ...monthColumn(
      month,
      activities.map((activity) => `${nameOf(activity)} ${formatMoney(cents[activity])}`),
    ),
    values: activities.map((activity) => cents[activity] / 100),
  }));

  return (
    <FigureCard
      look={{ icon: 'bar-chart' }}
      title={t('accounting.revenue.title')}
      summary={t('accounting.revenue.summary')}
      isEmpty={!amountsOf(months).some(Boolean)}
      emptyText={t('accounting.revenue.empty')}
    >
      <BarChart
        columns={columns}
        fills={activities.map(fillOf)}
        height={chart.height.lg}
        formatTick={formatAxisEuros}
        selected={picked ? place : null}
        onSelect={(index) => setPlace(index === place ? months.length : index)}
      />
      <Divider />
      <MonthStepper
        onPrevious={place > 0 ? () => setPlace(place - 1) : undefined}
        onNext={picked && (() => setPlace(place + 1))}
      >
        <Text variant="label" color="secondary" align="center">
          {picked ? monthName(picked.month) : t('accounting.revenue.year')}
        </Text>
        <Text variant="section">{formatMoney(revenueOf(shown))}</Text>
      </MonthStepper>
      <Stack gap="sm">
        {activities.map((activity) => (
          <LegendRow
            key={activity}
            color={fillOf(activity)}
            label={nameOf(activity)}
            value={formatMoney(sum(shown.map((month) => month.ht_cents[activity])))}
          />
        ))}
      </Stack>
    </FigureCard>
  );
};

export default RevenueCard;
