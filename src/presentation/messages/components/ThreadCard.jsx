import { useTranslation } from 'react-i18next';

import Card from '../../../components/cards/Card';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import CountBadge from '../../../components/pills/CountBadge';
import IconBadge from '../../../components/pills/IconBadge';
import Text from '../../../components/text/Text';
import { wordFor } from '../../../utils/codes';
import Preview from '../../shared/messages/Preview';
import ThreadPill from '../../shared/messages/ThreadPill';
import { shortStamp } from '../../shared/messages/dayLabels';
import { typeLook } from '../../shared/messages/threadLooks';

const ThreadCard = ({ thread, today, onPress }) => {
  const { t } = useTranslation();
  const { subject, status, last_message: last, unread_for_user: count } = thread;
  const { icon, tone } = typeLook(thread.type);
  const unread = count > 0;
  const type = wordFor('messages.types', thread.type);
  const stamp = shortStamp(thread.last_message_at, today);
  const spoken = [
    subject,
    unread && t('common.badges.unread_messages', { count }),
    type,
    wordFor('messages.statuses', status),
    stamp,
    last?.preview,
  ];

  return (
    <Card aria-label={spoken.filter(Boolean).join(', ')} onPress={onPress}>
      <Row align="flex-start">
        <IconBadge icon={icon} tone={status === 'closed' ? 'neutral' : tone} solid={unread} />
        <Stack gap="sm" fill>
          <Stack gap="xxs">
            <Text variant={unread ? 'cardTitle' : 'strong'}>{subject}</Text>
            <Row gap="sm">
              <Preview
                message={last}
                author={!last?.from_staff && t('messages.you')}
                unread={unread}
              />
              <CountBadge count={count} />
            </Row>
          </Stack>
          <Row wrap gap="xs" justify="space-between">
            <ThreadPill status={status} />
            <Text variant="caption" color="hint">{`${type} · ${stamp}`}</Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
};

export default ThreadCard;
