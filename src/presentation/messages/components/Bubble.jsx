import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import { colors, radius, shadows, space } from '../../../constants/theme';
import { currentUserId } from '../../../lib/core/session';
import { formatDate } from '../../../utils/format';
import Attachments from './Attachments';

/** One message. `startsTurn` when it follows someone else's; `seen` once the client has read it. */
const Bubble = ({ message, outgoing, startsTurn, seen }) => {
  const { t } = useTranslation();
  const hasFiles = message.attachments.length > 0;
  const isOwn = message.author_id === currentUserId();
  const author = isOwn ? t('messages.you') : (message.author_name ?? t('messages.team'));
  const time = formatDate(message.sent_at, 'time');
  const faint = outgoing ? 'inverseSoft' : 'hint';

  return (
    <Stack
      gap="xs"
      align={outgoing ? 'flex-end' : 'flex-start'}
      style={startsTurn ? styles.newTurn : styles.sameTurn}
    >
      {startsTurn && (
        <Text variant="pill" color="hint" numberOfLines={1} style={styles.author}>
          {author}
        </Text>
      )}
      <Stack
        gap="xs"
        style={[
          styles.bubble,
          outgoing ? styles.outgoing : styles.incoming,
          hasFiles && styles.wide,
        ]}
      >
        {hasFiles && <Attachments files={message.attachments} />}
        <Stack gap="xxs" style={styles.words}>
          <Text selectable color={outgoing ? 'inverse' : 'text'}>
            {message.body}
          </Text>
          <Row gap="xs" justify="flex-end">
            <Text variant="micro" color={faint}>
              {seen ? t('messages.thread.seen', { time }) : time}
            </Text>
            {outgoing && (
              <Icon name={seen ? 'checkmark-done' : 'checkmark'} size="xs" color={faint} />
            )}
          </Row>
        </Stack>
      </Stack>
    </Stack>
  );
};

const WIDEST = '82%';

const styles = StyleSheet.create({
  newTurn: { marginTop: space.md },
  sameTurn: { marginTop: space.xs },
  author: { maxWidth: WIDEST, paddingHorizontal: space.xs },
  bubble: { maxWidth: WIDEST, padding: space.xs, borderRadius: radius.card },
  wide: { width: WIDEST },
  outgoing: { borderBottomRightRadius: radius.xs, backgroundColor: colors.primary },
  incoming: { ...shadows.card, borderBottomLeftRadius: radius.xs, backgroundColor: colors.card },
  words: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});

export default memo(Bubble);
