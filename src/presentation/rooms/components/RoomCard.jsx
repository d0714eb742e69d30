import { useTranslation } from 'react-i18next';

import Row from '../../../components/layout/Row';
import StatusPill from '../../../components/pills/StatusPill';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import CoverCard from './CoverCard';
import RoomFacts from './RoomFacts';

const widestFreeSlot = ({ slots }) => ['DAY', 'AM', 'PM'].find((slot) => slots[slot] === 'free');

const RoomCard = ({ room, onPress }) => {
  const { t } = useTranslation();
  return (
    <CoverCard room={room} onPress={onPress}>
      <Row>
        <Text variant="section" numberOfLines={2} fill>
          {room.name}
        </Text>
        <Icon name="chevron-forward" color="outline" />
      </Row>
      {room.day && (
        <Row>
          <StatusPill
            tone="success"
            label={t(`rooms.list.free.${widestFreeSlot(room.day)}`, { date: room.day.date })}
          />
        </Row>
      )}
      <RoomFacts room={room} />
    </CoverCard>
  );
};

export default RoomCard;
