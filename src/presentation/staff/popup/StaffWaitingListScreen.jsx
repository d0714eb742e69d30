import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import IconText from '../../../components/text/IconText';
import { useWaitingList } from '../../../lib/staffMarket';
import ReleaseDialog from './components/ReleaseDialog';
import WaitingCard from './components/WaitingCard';

const StaffWaitingListScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const list = useWaitingList(eventId);
  const [removing, setRemoving] = useState(null);
  const event = list.data?.event;

  return (
    <Screen title={t('popup.waiting.title')} subtitle={event?.title}>
      <QueryList
        query={list}
        header={
          list.data?.items.length > 0 && (
            <IconText icon="information-circle-outline">
              {t(event.phase === 'open' ? 'popup.waiting.how' : 'popup.waiting.paused')}
            </IconText>
          )
        }
        renderItem={(client) => (
          <WaitingCard client={client} onRemove={() => setRemoving(client)} />
        )}
        empty={{
          icon: 'hourglass-outline',
          tone: 'accent',
          title: t('popup.waiting.empty.title'),
          text: t('popup.waiting.empty.text'),
          action: {
            label: t('popup.applications.map'),
            onPress: () => navigation.replace('StaffMap', { eventId }),
          },
        }}
      />
      {removing && (
        <ReleaseDialog
          eventId={eventId}
          client={removing}
          kind="wait"
          onClose={() => setRemoving(null)}
        />
      )}
    </Screen>
  );
};

export default StaffWaitingListScreen;
