import { StyleSheet } from 'react-native';

import Card from '../../../components/cards/Card';
import Stack from '../../../components/layout/Stack';
import { radius, space } from '../../../constants/theme';
import RoomCover from './RoomCover';

const COVER_RATIO = 2.1;

/** A card under a room's photo. */
const CoverCard = ({ room, children, ...props }) => (
  <Card style={styles.card} {...props}>
    <RoomCover room={room} aspectRatio={COVER_RATIO} />
    <Stack style={styles.body}>{children}</Stack>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radius.tile },
  body: { padding: space.lg },
});

export default CoverCard;
