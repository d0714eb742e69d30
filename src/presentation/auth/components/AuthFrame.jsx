import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Hero from '../../../components/brand/Hero';
import OfflineBanner from '../../../components/feedback/OfflineBanner';
import ScrollBody from '../../../components/layout/ScrollBody';
import Stack from '../../../components/layout/Stack';
import { colors, space } from '../../../constants/theme';
import Ridges from './Ridges';

/** A signed-out screen. Its roof scrolls away with the form, to leave the keyboard room. */
const AuthFrame = ({ roof, children }) => {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollBody style={styles.page} bounces={false}>
        <Hero>
          <Ridges />
          {roof}
        </Hero>
        <OfflineBanner />
        <Stack gap="lg" style={styles.form}>
          {children}
        </Stack>
      </ScrollBody>
      <View style={[styles.statusBar, { height: top }]} />
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  page: { gap: space.md, paddingHorizontal: 0, paddingTop: 0 },
  form: { flexGrow: 1, paddingHorizontal: space.xl },
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.primaryDeep,
  },
});

export default AuthFrame;
