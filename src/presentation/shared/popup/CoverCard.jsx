import { StyleSheet } from 'react-native';

import Card from '../../../components/cards/Card';
import Stack from '../../../components/layout/Stack';
import { radius, space } from '../../../constants/theme';
import EventCover from './EventCover';

/** A card headed by an event's picture. */
const CoverCard = ({ event, children, ...props }) => (
  <Card style={styles.card} {...props}>
    <EventCover eventId={event.id} />
    <Stack style={styles.body}>{children}</Stack>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radius.tile },
  body: { padding: space.lg },
});

export default CoverCard;
