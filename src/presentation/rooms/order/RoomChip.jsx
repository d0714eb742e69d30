import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import Text from '../../../components/text/Text';
import { colors, radius, size, space } from '../../../constants/theme';
import { slotPrice } from '../../../lib/rooms';
import { formatMoney } from '../../../utils/format';
import RoomPhoto from '../../shared/rooms/RoomPhoto';

// Narrow enough for the next chip to show on the smallest phone.
const MAX_TEXT_WIDTH = 180;

const RoomChip = ({ room, slot, selected, ...props }) => {
  const { t } = useTranslation();
  const seats = t('rooms.seats', { count: room.capacity });
  return (
    <Touchable
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      <RoomPhoto room={room} style={styles.photo} />
      <View style={styles.texts}>
        <Text variant="label" color={selected ? 'primary' : 'text'} numberOfLines={1}>
          {room.name}
        </Text>
        <Text variant="caption" color="secondary">
          {`${seats} · ${formatMoney(slotPrice(room, slot).ttc_cents)}`}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: size.border,
    borderColor: colors.lineStrong,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  photo: { alignSelf: 'stretch', width: size.control, minHeight: size.control },
  texts: { maxWidth: MAX_TEXT_WIDTH, marginHorizontal: space.sm },
});

export default RoomChip;
