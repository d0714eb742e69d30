import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import { useMyApplications } from '../../lib/popup';
import ApplicationCard from './components/ApplicationCard';
import WithdrawDialog from './components/WithdrawDialog';

const ApplicationsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const applications = useMyApplications();
  const [withdrawingId, setWithdrawingId] = useState(null);
  const withdrawing = applications.data?.items.find(({ id }) => id === withdrawingId);

  return (
    <Screen title={t('popup.applications.title')}>
      <QueryList
        query={applications}
        renderItem={(application) => (
          <ApplicationCard
            application={application}
            onWithdraw={() => setWithdrawingId(application.id)}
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
        <WithdrawDialog application={withdrawing} onClose={() => setWithdrawingId(null)} />
      )}
    </Screen>
  );
};

export default ApplicationsScreen;
