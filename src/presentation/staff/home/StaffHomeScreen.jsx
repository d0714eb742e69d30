import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import Columns from '../../../components/layout/Columns';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import { useStaffHome } from '../../../lib/home';
import { capitalize, formatDate } from '../../../utils/format';
import EInvoiceNotice from '../../shared/settings/EInvoiceNotice';
import MarketsMenu from './components/MarketsMenu';
import QueueCounters from './components/QueueCounters';
import SetupGuide from './components/SetupGuide';
import Shortcuts from './components/Shortcuts';
import ToDoMenu from './components/ToDoMenu';
import TodayMenu from './components/TodayMenu';

const StaffHomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const staffHome = useStaffHome();
  const today = staffHome.data?.today;

  return (
    <Screen
      title={t('common.tabs.Staff')}
      subtitle={today && capitalize(formatDate(today, 'longDay'))}
      action={
        <IconButton
          icon="home-outline"
          label={t('staff.leave')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      }
    >
      <QueryView query={staffHome}>
        {({
          setup,
          counts,
          markets,
          next_bookings: nextBookings,
          due_lists: dueLists,
          e_invoice_gaps: gaps,
        }) => (
          <ScrollBody usesWidth query={staffHome}>
            <SetupGuide setup={setup} />
            {setup.identity && <EInvoiceNotice gaps={gaps} />}
            <Columns>
              <>
                <QueueCounters counts={counts} />
                <Shortcuts />
                <ToDoMenu counts={counts} dueLists={dueLists} />
              </>
              <>
                <MarketsMenu markets={markets} />
                <TodayMenu counts={counts} bookings={nextBookings} />
              </>
            </Columns>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};

export default StaffHomeScreen;
