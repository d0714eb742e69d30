import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DateInput from '../../../components/inputs/DateInput';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import IconText from '../../../components/text/IconText';
import { useLegalLists } from '../../../lib/staffLegalLists';
import ListCard from './components/ListCard';
import QuarterStepper from './components/QuarterStepper';

const FIRST_DAY = '1950-01-01';

const LegalListsScreen = () => {
  const { t } = useTranslation();
  const [quarter, setQuarter] = useState();
  const [day, setDay] = useState();
  // A browser reports a date at each digit typed, such as the year 0020.
  const [typedDay, setTypedDay] = useState();
  const query = useLegalLists(quarter, day);

  return (
    <Screen title={t('legalLists.title')}>
      <QueryView query={query}>
        {({ today, due, ...lists }) => {
          const { movements, present, uncollected } = lists;
          const card = (kind) => ({
            kind,
            list: lists[kind],
            isDue: due.some((list) => list.kind === kind && list.day === lists[kind].day),
            isLoading: query.isPlaceholderData,
          });
          const chooseDay = (typed) => {
            setTypedDay(typed);
            if (typed >= FIRST_DAY && typed <= today) setDay(typed);
          };
          return (
            <ScrollBody query={query}>
              <ListCard
                {...card('movements')}
                summary={[
                  t('legalLists.arrivals', { count: movements.arrivals }),
                  t('legalLists.departures', { count: movements.departures }),
                ].join(' · ')}
              >
                <QuarterStepper
                  quarter={quarter ?? movements.day}
                  today={today}
                  onChange={setQuarter}
                />
              </ListCard>
              <ListCard {...card('present')} summary={t('legalLists.presentCount', present)}>
                <DateInput
                  label={t('legalLists.day')}
                  icon="calendar-outline"
                  mode="date"
                  value={typedDay === undefined ? present.day : typedDay}
                  min={FIRST_DAY}
                  max={today}
                  onChange={chooseDay}
                />
              </ListCard>
              <ListCard
                {...card('uncollected')}
                summary={t('legalLists.uncollectedCount', uncollected)}
              />
              <IconText icon="information-circle-outline">{t('legalLists.hint')}</IconText>
            </ScrollBody>
          );
        }}
      </QueryView>
    </Screen>
  );
};

export default LegalListsScreen;
