import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import Card from '../../../components/cards/Card';
import SegmentedTabs from '../../../components/inputs/SegmentedTabs';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { useStaffEvents } from '../../../lib/staffPopup';
import EventOverview, { phaseTone } from './components/EventOverview';
import EventSheet from './components/EventSheet';

const PERIODS = ['upcoming', 'past'];

const StaffEventsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('upcoming');
  const [adding, setAdding] = useState(false);
  const events = useStaffEvents(period);
  const open = (event) => navigation.navigate('StaffEvent', { eventId: event.id });
  const add = { icon: 'add', label: t('popup.manage.add'), onPress: () => setAdding(true) };

  return (
    <Screen
      title={t('popup.events.title')}
      action={<IconButton variant="primary" {...add} />}
      toolbar={
        <SegmentedTabs
          options={PERIODS.map((value) => ({ value, label: t(`popup.manage.${value}.tab`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <QueryList
        key={period}
        query={events}
        renderItem={(event) => (
          <Card stripe={phaseTone(event)} onPress={() => open(event)}>
            <EventOverview
              event={event}
              pending={event.pending_applications}
              waiting={event.waiting}
            />
          </Card>
        )}
        empty={{
          icon: 'storefront-outline',
          tone: 'accent',
          title: t(`popup.manage.${period}.empty`),
          text: t('popup.manage.emptyText'),
          action: add,
        }}
      />
      {adding && <EventSheet onDone={open} onClose={() => setAdding(false)} />}
    </Screen>
  );
};

export default StaffEventsScreen;
