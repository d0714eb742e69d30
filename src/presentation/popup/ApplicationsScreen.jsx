import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import { useMyApplications, withdrawApplication } from '../../lib/popup';
import ActionDialog from '../shared/popup/ActionDialog';
import ApplicationCard from './components/ApplicationCard';

const ApplicationsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const applications = useMyApplications();
  const [withdrawing, setWithdrawing] = useState(null);

  return (
    <Screen title={t('popup.applications.title')}>
      <QueryList
        query={applications}
        renderItem={(application) => (
          <ApplicationCard
            application={application}
            onMap={() => navigation.navigate('Event', { eventId: application.event.id })}
            onWithdraw={() => setWithdrawing(application)}
          />
        )}
        empty={{
          icon: 'ticket-outline',
          tone: 'accent',
          title: t('popup.applications.empty.title'),
          text: t('popup.applications.empty.text'),
          action: { label: t('popup.events.browse'), onPress: () => navigation.popTo('Events') },
        }}
      />
      {withdrawing && (
        <ActionDialog
          icon="arrow-undo-outline"
          words="popup.withdraw"
          values={{ label: withdrawing.spot.label, event: withdrawing.event.title }}
          perform={() => withdrawApplication(withdrawing.id)}
          onClose={() => setWithdrawing(null)}
        />
      )}
    </Screen>
  );
};

export default ApplicationsScreen;
