import { useTranslation } from 'react-i18next';

import Card from '../../../../components/cards/Card';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Avatar from '../../../../components/pills/Avatar';
import Tag from '../../../../components/pills/Tag';
import Text from '../../../../components/text/Text';
import { inReunion, toDay } from '../../../../utils/time';
import Preview from '../../../shared/messages/Preview';
import TypeTag from '../../../shared/messages/TypeTag';
import { shortStamp } from '../../../shared/messages/dayLabels';

const LONG_WAIT_HOURS = 24;

const InboxCard = ({ thread, now, onPress }) => {
  const { t, i18n } = useTranslation();
  const { client, last_message: last } = thread;
  const isComplaint = thread.type === 'complaint';
  const isWaiting = thread.status === 'open';
  const since = inReunion(thread.waiting_since).locale(i18n.language);

  return (
    <Card stripe={isComplaint && 'danger'} onPress={onPress}>
      <Row align="flex-start">
        <Avatar name={client.full_name} />
        <Stack gap="xxs" fill>
          <Row gap="sm">
            <Text variant="label" color="secondary" numberOfLines={1} fill>
              {client.full_name}
            </Text>
            <Text variant="caption" color="hint">
              {shortStamp(thread.last_message_at, toDay(now))}
            </Text>
          </Row>
          <Text variant="cardTitle">{thread.subject}</Text>
          <Row>
            <Preview message={last} author={last?.from_staff && t('messages.team')} />
          </Row>
        </Stack>
      </Row>
      {(isComplaint || isWaiting) && (
        <Row wrap gap="sm">
          {isWaiting && (
            <Tag
              icon="time-outline"
              tone={inReunion(now).diff(since, 'hours') >= LONG_WAIT_HOURS ? 'warning' : 'neutral'}
              label={t('messages.inbox.waiting', { duration: since.from(now, true) })}
            />
          )}
          {isComplaint && <TypeTag type={thread.type} />}
        </Row>
      )}
    </Card>
  );
};

export default InboxCard;
