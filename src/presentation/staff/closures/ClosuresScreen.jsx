import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import Notice from '../../../components/feedback/Notice';
import { showSuccess } from '../../../components/feedback/toast';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import Text from '../../../components/text/Text';
import { useClosures } from '../../../lib/staffClosures';
import ClosureCard from './components/ClosureCard';
import ClosureSheet from './components/ClosureSheet';
import ReopenDialog from './components/ReopenDialog';
import WeekdaysCard from './components/WeekdaysCard';
import WeekdaysSheet from './components/WeekdaysSheet';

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
  const review = (closureId) => navigation.navigate('StaffBookingsHit', closureId && { closureId });
  const afterClosing = ({ id, bookings_hit: hit }) => {
    showSuccess(t('common.saved'), hit === 0 ? t('staffRooms.closures.noneHit') : undefined);
    if (hit > 0) review(id);
  };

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
            onReview={() => review(closure.id)}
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
      {reopening && <ReopenDialog closure={reopening} onClose={() => setReopening(null)} />}
    </Screen>
  );
};

export default ClosuresScreen;
