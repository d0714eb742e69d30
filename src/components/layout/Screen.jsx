import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { colors, space } from '../../constants/theme';
import OfflineBanner from '../feedback/OfflineBanner';
import Outcomes from '../feedback/Outcomes';
import AppBar from './AppBar';
import Stack from './Stack';

/**
 * The frame of every screen: app bar, Offline banner, a fixed `toolbar` (tabs, search), the body,
 * and a `footer` that stays above the keyboard. `header` replaces the app bar.
 */
const Screen = ({ header, toolbar, footer, children, ...bar }) => (
  <KeyboardAvoidingView behavior="padding" style={styles.screen}>
    {header === undefined ? <AppBar {...bar} /> : header}
    <OfflineBanner />
    <Outcomes />
    {Boolean(toolbar) && (
      <Stack gap="sm" style={styles.toolbar}>
        {toolbar}
      </Stack>
    )}
    <View style={styles.body}>{children}</View>
    {footer}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  toolbar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  body: { flex: 1 },
});

export default Screen;
