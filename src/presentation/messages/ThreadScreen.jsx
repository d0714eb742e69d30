import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/buttons/IconButton';
import Screen from '../../components/layout/Screen';
import QueryView from '../../components/lists/QueryView';
import { useThread } from '../../lib/messages';
import ClosedBar from './components/ClosedBar';
import Composer from './components/Composer';
import Conversation from './components/Conversation';
import ManageThreadSheet from './components/ManageThreadSheet';
import ThreadFacts from './components/ThreadFacts';

const ThreadScreen = ({ route }) => {
  const { t } = useTranslation();
  const { query, messages, earlier } = useThread(route.params.threadId);
  const [managing, setManaging] = useState(false);
  const list = useRef(null);
  const thread = query.data?.thread;
  const manage = () => setManaging(true);
  const showLatest = () => list.current?.scrollToOffset({ offset: 0 });

  return (
    <Screen
      title={thread?.subject ?? t('messages.thread.title')}
      subtitle={thread && !thread.is_mine && thread.client.full_name}
      action={
        thread?.can_set_status && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('messages.manage.title')}
            onPress={manage}
          />
        )
      }
      toolbar={thread && <ThreadFacts thread={thread} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            <Conversation ref={list} thread={thread} messages={messages} earlier={earlier} />
            {thread.can_reply ? (
              <Composer thread={thread} onSent={showLatest} />
            ) : (
              <ClosedBar thread={thread} onManage={manage} />
            )}
            {managing && (
              <ManageThreadSheet
                thread={thread}
                latest={messages[0]}
                onClose={() => setManaging(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default ThreadScreen;
