import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '../../constants/theme';
import Layer from './Layer';

/** The dimmed layer under a sheet or a dialog. A tap on it, Android's Back and Escape all close it. */
const Overlay = ({ label, justify, onClose, children }) => {
  const { top } = useSafeAreaInsets();
  return (
    <Layer label={label} onClose={onClose}>
      <View style={[styles.scrim, { justifyContent: justify, paddingTop: top + space.xxl }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Layer>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
});

export default Overlay;
