import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconText from '../../../components/text/IconText';
import { colors, radius, shadows, space } from '../../../constants/theme';
import RoomPhoto from '../../shared/rooms/RoomPhoto';

/** A room's photo at full width, with how many it seats. Children lie over it. */
const RoomCover = ({ room, aspectRatio, style, children }) => {
  const { t } = useTranslation();
  return (
    <View style={style}>
      <RoomPhoto room={room} style={{ width: '100%', aspectRatio }} />
      <View style={StyleSheet.absoluteFill}>{children}</View>
      <View style={styles.seats}>
        <IconText icon="people" variant="pill" color="text">
          {t('rooms.seats', { count: room.capacity })}
        </IconText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  seats: {
    ...shadows.card,
    position: 'absolute',
    left: space.lg,
    bottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
});

export default RoomCover;
