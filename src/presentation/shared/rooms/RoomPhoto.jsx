import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import Logo from '../../../components/brand/Logo';
import { colors } from '../../../constants/theme';
import { roomPhotoUrl } from '../../../lib/files/storage';

/** `style` gives its size. The logo stands in while the photo loads, or when there is none. */
const RoomPhoto = ({ room, style }) => (
  <View aria-hidden style={[styles.frame, style]}>
    <Logo color="primarySoft" />
    {Boolean(room.photo_url) && (
      <Image
        source={roomPhotoUrl(room)}
        accessibilityLabel=""
        recyclingKey={room.id}
        style={StyleSheet.absoluteFill}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
});

export default RoomPhoto;
