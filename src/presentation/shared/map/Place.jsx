import { Pressable, StyleSheet, View } from 'react-native';

import { radius, scenery } from '../../../constants/theme';

/** A box on the map: a button with `onPick`, and otherwise a labelled picture. */
const Place = ({ place, label, x, y, width, height, disabled, onPick, children }) => {
  const box = [styles.place, { left: x, top: y, width, height }];
  return onPick ? (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPick(place)}
      style={({ pressed }) => [box, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={label} style={box}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  place: { position: 'absolute', alignItems: 'center' },
  pressed: { borderRadius: radius.sm, backgroundColor: scenery.shade },
});

export default Place;
