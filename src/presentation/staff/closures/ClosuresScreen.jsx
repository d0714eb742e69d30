import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import Notice from '../../../components/feedback/Notice';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import Text from '../../../components/text/Text';
import { useClosures } from '../../../lib/staffClosures';
import ClosureCard from './components/ClosureCard';
import ClosureSheet from './components/ClosureSheet';
import HolidaysSheet from './components/HolidaysSheet';
import ReopenDialog from './components/ReopenDialog';
import WeekdaysCard from './components/WeekdaysCard';
import WeekdaysSheet from './components/WeekdaysSheet';
import { openHolidays } from './components/holidays';

const ClosuresScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const closures = useClosures();
  const { data } = closures;
  const [sheet, setSheet] = useState(null);
  const [reopening, setReopening] = useState(null);

  const add = {
    icon: 'add',
    label: t('staffRooms.closures.add'),
    onPress: () => setSheet('closure'),
  };
  const close = () => setSheet(null);
  const review = (scope) => navigation.navigate('StaffBookingsHit', scope);
  const afterClosing = ({ id, closed_weekdays: weekdays, bookings_hit: hit }) => {
    if (hit > 0) review(id ? { closureId: id } : { weekdays: weekdays.join() });
  };
  const holidays = data ? openHolidays(data) : [];

  return (
    <Screen
      title={t('staffRooms.closures.title')}
      action={<IconButton variant="primary" disabled={!data} {...add} />}
    >
      <QueryList
        query={closures}
        header={
          data && (
            <>
              {data.bookings_hit > 0 && (
                <Notice
                  tone="warning"
                  title={t('staffRooms.closures.standing', { count: data.bookings_hit })}
                >
                  <Button small label={t('staffRooms.closures.review')} onPress={review} />
                </Notice>
              )}
              <WeekdaysCard weekdays={data.open_weekdays} onEdit={() => setSheet('weekdays')} />
              {holidays.length > 0 && (
                <Menu>
                  <MenuRow
                    icon="flag-outline"
                    label={t('staffRooms.holidays.title')}
                    detail={t('staffRooms.holidays.open', {
                      count: holidays.length,
                      date: holidays[0].date,
                    })}
                    onPress={() => setSheet('holidays')}
                  />
                </Menu>
              )}
              {data.items.length > 0 && (
                <Text variant="section" role="heading">
                  {t('staffRooms.closures.planned')}
                </Text>
              )}
            </>
          )
        }
        renderItem={(closure) => (
          <ClosureCard
            closure={closure}
            onReview={() => review({ closureId: closure.id })}
            onReopen={() => setReopening(closure)}
          />
        )}
        empty={{
          icon: 'sunny-outline',
          title: t('staffRooms.closures.empty.title'),
          text: t('staffRooms.closures.empty.text'),
          action: add,
        }}
      />
      {sheet === 'closure' && (
        <ClosureSheet
          rooms={data.rooms}
          today={data.today}
          onSaved={afterClosing}
          onClose={close}
        />
      )}
      {sheet === 'weekdays' && (
        <WeekdaysSheet weekdays={data.open_weekdays} onSaved={afterClosing} onClose={close} />
      )}
      {sheet === 'holidays' && <HolidaysSheet holidays={holidays} onClose={close} />}
      {reopening && (
        <ReopenDialog
          closure={reopening}
          openWeekdays={data.open_weekdays}
          onClose={() => setReopening(null)}
        />
      )}
    </Screen>
  );
};

export default ClosuresScreen;
