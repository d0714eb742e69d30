import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import ActionButton from '../../../components/buttons/ActionButton';
import { colors, size, space } from '../../../constants/theme';
import { useViewer } from '../../../lib/home';
import { toDay } from '../../../utils/time';
import { dayHeading } from '../../shared/messages/dayLabels';
import Bubble from './Bubble';
import DaySeparator from './DaySeparator';

// A new message scrolls into view, unless the person is reading further up.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: size.touch * 2 };

/**
 * `messages` run latest first. An inverted list rests on its last message whatever the keyboard and
 * the composer do to its height; FlashList 2.0 cannot invert.
 */
const Conversation = ({ ref, thread, messages, earlier }) => {
  const { t } = useTranslation();
  const today = useViewer().data?.today;
  const isReadByClient = !thread.is_mine && thread.unread_for_user === 0;

  const renderMessage = ({ item, index }) => {
    const before = messages[index + 1];
    const startsDay = !before || toDay(before.sent_at) !== toDay(item.sent_at);
    const outgoing = item.from_staff !== thread.is_mine;
    return (
      <View>
        {startsDay && <DaySeparator label={dayHeading(item.sent_at, today)} />}
        <Bubble
          message={item}
          outgoing={outgoing}
          startsTurn={startsDay || before.author_id !== item.author_id}
          seen={index === 0 && outgoing && isReadByClient}
        />
      </View>
    );
  };

  const loadEarlier = () => {
    if (earlier && !earlier.offline && !earlier.error) earlier.run();
  };

  return (
    <FlatList
      ref={ref}
      inverted
      role="log"
      aria-label={t('messages.thread.title')}
      tabIndex={0}
      data={messages}
      renderItem={renderMessage}
      onEndReached={loadEarlier}
      onEndReachedThreshold={0.5}
      ListFooterComponent={
        earlier && (
          <ActionButton action={earlier} variant="link" label={t('messages.thread.earlier')} />
        )
      }
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  list: { borderBottomWidth: 1, borderBottomColor: colors.line },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
});

export default Conversation;
