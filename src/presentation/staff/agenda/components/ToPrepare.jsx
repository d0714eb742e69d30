import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../../../../components/buttons/Touchable';
import { useIsWide } from '../../../../components/layout/useIsWide';
import IconText from '../../../../components/text/IconText';
import Text from '../../../../components/text/Text';
import { radius, space, tones } from '../../../../constants/theme';
import { addDays } from '../../../../utils/time';
import Shelf from '../../../shared/rooms/Shelf';
import { describeExtras, dotted, slotName } from '../../../shared/rooms/slotWords';

// Narrow enough for the next card to show on the smallest phone.
const CARD_WIDTH = 264;

/** The extras and notes of today and tomorrow, while the board shows either day. */
const ToPrepare = ({ board, today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shown = useIsWide() ? Object.keys(board.week) : [board.date];
  const count = board.to_prepare.length;
  if (count === 0 || ![today, addDays(today, 1)].some((date) => shown.includes(date))) return null;

  return (
    <Shelf title={t('staffRooms.agenda.toPrepare', { count })}>
      {board.to_prepare.map(({ id, date, slot, room_name: room, note, ...booking }) => {
        const { color, tint } = date === today ? tones.warning : tones.primary;
        const extras = describeExtras(booking);
        return (
          <Touchable
            key={id}
            onPress={() => navigation.navigate('Booking', { bookingId: id })}
            style={[styles.card, { backgroundColor: tint }]}
          >
            <Text variant="pill" color={color}>
              {dotted(t(date === today ? 'home.today' : 'home.tomorrow'), slotName(slot))}
            </Text>
            <Text variant="label" numberOfLines={1}>
              {room}
            </Text>
            {Boolean(extras) && (
              <IconText icon="cafe-outline" color="text">
                {extras}
              </IconText>
            )}
            {Boolean(note) && (
              <IconText icon="create-outline" numberOfLines={2}>
                {note}
              </IconText>
            )}
          </Touchable>
        );
      })}
    </Shelf>
  );
};

const styles = StyleSheet.create({
  card: {
    width: CARD_WIDTH,
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});

export default ToPrepare;
