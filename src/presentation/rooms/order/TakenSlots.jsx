import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/buttons/Button';
import Card from '../../../components/cards/Card';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Chip from '../../../components/inputs/Chip';
import Row from '../../../components/layout/Row';
import IconText from '../../../components/text/IconText';
import { space } from '../../../constants/theme';
import { HALVES } from '../../../lib/rooms';
import { markOf } from '../../shared/calendar/markOf';
import { dotted, slotName } from '../../shared/rooms/slotWords';
import { useWatching } from '../components/useWatching';

/** What can be done about a day's taken slots: wait for another's, or open one's own. */
const TakenSlots = ({ room, day }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const watching = useWatching();
  const { date, own = {}, watched = [] } = day;
  const halves = HALVES.filter((half) => markOf(day, half) === 'taken');
  const taken = halves.length === HALVES.length ? [...halves, 'DAY'] : halves;
  const isSending = (slot) =>
    watching.busy && watching.input.date === date && watching.input.slot === slot;

  return (
    <>
      {taken.length > 0 && (
        <Card style={styles.card}>
          <Row wrap gap="sm" role="group" aria-label={t('rooms.watch.ask')}>
            <View style={[styles.question, taken.length > 1 && styles.ownLine]}>
              <IconText icon="notifications-outline" variant="label" color="text">
                {t('rooms.watch.ask')}
              </IconText>
            </View>
            {taken.map((slot) => {
              const isWatched = isSending(slot) ? watching.input.isWatched : watched.includes(slot);
              return (
                <Chip
                  key={slot}
                  role="checkbox"
                  icon={isWatched && 'notifications'}
                  label={slotName(slot)}
                  selected={isWatched}
                  disabled={watching.offline || watching.busy}
                  onPress={() =>
                    watching.run({ roomId: room.id, date, slot, isWatched: !isWatched })
                  }
                />
              );
            })}
          </Row>
          <ErrorNotice error={watching.error} />
        </Card>
      )}
      {Object.entries(own).map(([slot, bookingId]) => (
        <Button
          key={slot}
          small
          variant="secondary"
          label={dotted(t('rooms.room.openMine'), slotName(slot))}
          onPress={() => navigation.navigate('Booking', { bookingId })}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  card: { padding: space.md },
  question: { flexGrow: 1, flexBasis: '40%' },
  ownLine: { flexBasis: '100%' },
});

export default TakenSlots;
