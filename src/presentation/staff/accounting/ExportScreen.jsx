import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/lists/QueryView';
import Text from '../../../components/text/Text';
import { useViewer } from '../../../lib/home';
import { useMonthSummary } from '../../../lib/staffAccounting';
import { inReunion } from '../../../utils/time';
import { monthName } from './charts/wording';
import MonthExport from './components/MonthExport';
import MonthStepper from './components/MonthStepper';

const ExportScreen = () => {
  const { t } = useTranslation();
  const [monthsAgo, setMonthsAgo] = useState(1);
  const date = inReunion(useViewer().data?.today).subtract(monthsAgo, 'months');
  const month = date.format('YYYY-MM');
  const query = useMonthSummary(month);

  return (
    <Screen
      title={t('accounting.export.title')}
      toolbar={
        <MonthStepper
          onPrevious={() => setMonthsAgo(monthsAgo + 1)}
          onNext={monthsAgo > 0 ? () => setMonthsAgo(monthsAgo - 1) : undefined}
        >
          <Text variant="section">{monthName(date)}</Text>
        </MonthStepper>
      }
    >
      <QueryView query={query}>
        {() => <MonthExport key={month} month={month} query={query} />}
      </QueryView>
    </Screen>
  );
};

export default ExportScreen;
