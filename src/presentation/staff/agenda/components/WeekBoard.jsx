import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../../components/cards/Card';
import Divider from '../../../../components/layout/Divider';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Text from '../../../../components/text/Text';
import { radius, size, space } from '../../../../constants/theme';
import RoomPhoto from '../../../shared/rooms/RoomPhoto';
import DayCells from './DayCells';

export const ROOM_COLUMN = 96;

/** Rooms down the page and the week across, each morning above its afternoon. */
const WeekBoard = ({ board, onTap }) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.board}>
      {board.rooms.map((room, index) => (
        <Fragment key={room.id}>
          {index > 0 && <Divider />}
          <Row gap="xs" align="stretch">
            <Stack gap="xxs" style={styles.room}>
              <RoomPhoto room={room} style={styles.photo} />
              <Text variant="label" role="heading" numberOfLines={3}>
                {room.name}
              </Text>
              <Text variant="caption" color="hint">
                {t('rooms.seats', { count: room.capacity })}
              </Text>
            </Stack>
            {room.days.map((day) => (
              <Stack key={day.date} gap="xs" fill>
                <DayCells compact room={room} day={day} onTap={onTap} />
              </Stack>
            ))}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  board: { gap: space.sm, padding: space.md },
  room: { width: ROOM_COLUMN, paddingRight: space.xs },
  photo: { height: size.touch, borderRadius: radius.sm },
});

export default WeekBoard;
