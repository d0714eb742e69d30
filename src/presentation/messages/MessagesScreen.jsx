import { useTranslation } from 'react-i18next';

import IconButton from '../../components/buttons/IconButton';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import { useViewer } from '../../lib/home';
import { useThreads } from '../../lib/messages';
import ThreadCard from './components/ThreadCard';

const MessagesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const threads = useThreads();
  const today = useViewer().data?.today;
  const write = { icon: 'create-outline', onPress: () => navigation.navigate('NewThread') };

  return (
    <Screen
      title={t('messages.title')}
      action={<IconButton variant="primary" label={t('messages.new.title')} {...write} />}
    >
      <QueryList
        query={threads}
        renderItem={(thread) => (
          <ThreadCard
            thread={thread}
            today={today}
            onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
          />
        )}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('messages.empty.title'),
          text: t('messages.empty.text'),
          action: { label: t('messages.empty.action'), ...write },
        }}
      />
    </Screen>
  );
};

export default MessagesScreen;
