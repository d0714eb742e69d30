import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients, space } from '../../constants/theme';
import Frieze from './Frieze';

/** The blue roof with its frieze, drawn under the status bar. Pass it as a Screen's `header`. */
const Hero = ({ children }) => {
  const { top } = useSafeAreaInsets();
  return (
    <View>
      {useIsFocused() && <StatusBar style="light" />}
      <LinearGradient colors={gradients.hero} style={[styles.roof, { paddingTop: top + space.lg }]}>
        {children}
      </LinearGradient>
      <Frieze />
    </View>
  );
};

const styles = StyleSheet.create({
  roof: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});

export default Hero;
