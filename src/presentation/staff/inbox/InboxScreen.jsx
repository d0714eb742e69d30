import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import SegmentedTabs from '../../../components/inputs/SegmentedTabs';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { THREAD_STATUSES, useInbox } from '../../../lib/messages';
import InboxCard from './components/InboxCard';

const InboxScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  const inbox = useInbox(status);
  const isQueue = status === 'open';
  const elsewhere = isQueue ? 'answered' : 'open';

  return (
    <Screen
      title={t('messages.inbox.title')}
      action={
        <IconButton
          variant="primary"
          icon="create-outline"
          label={t('messages.toClient.title')}
          onPress={() => navigation.navigate('StaffNewThread')}
        />
      }
      toolbar={
        <SegmentedTabs
          value={status}
          onChange={setStatus}
          options={THREAD_STATUSES.map((value) => ({
            value,
            label: t(`messages.statuses.${value}`),
          }))}
        />
      }
    >
      <QueryList
        key={status}
        query={inbox}
        renderItem={(thread) => (
          <InboxCard
            thread={thread}
            now={inbox.data.now}
            onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
          />
        )}
        empty={{
          icon: isQueue ? 'checkmark-done' : 'file-tray-outline',
          tone: isQueue ? 'success' : 'primary',
          title: t(`messages.inbox.empty.${status}.title`),
          text: t(`messages.inbox.empty.${status}.text`),
          action: {
            variant: 'secondary',
            label: t(`messages.inbox.see.${elsewhere}`),
            onPress: () => setStatus(elsewhere),
          },
        }}
      />
    </Screen>
  );
};

export default InboxScreen;
