import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import { useStaffHome } from '../../../lib/home';
import { capitalize, formatDate } from '../../../utils/format';
import QueueCounters from './components/QueueCounters';
import SetupGuide from './components/SetupGuide';
import StaffMenus from './components/StaffMenus';
import TodayMenu from './components/TodayMenu';

const StaffHomeScreen = () => {
  const { t } = useTranslation();
  const staffHome = useStaffHome();
  const today = staffHome.data?.today;

  return (
    <Screen title={t('staff.title')} subtitle={today && capitalize(formatDate(today, 'longDay'))}>
      <QueryView query={staffHome}>
        {({ setup, counts, next_bookings: nextBookings }) => (
          <ScrollBody query={staffHome}>
            <SetupGuide setup={setup} />
            <QueueCounters counts={counts} />
            <TodayMenu counts={counts} bookings={nextBookings} />
            <StaffMenus counts={counts} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};

export default StaffHomeScreen;
