import { StyleSheet } from 'react-native';

import { colors, radius, shadows, space } from '../../constants/theme';
import Stack from './Stack';
import { useBottomInset } from './useBottomInset';
import { usePageGutter } from './useIsWide';

/** The fixed bar that holds a screen's price and main action. */
const BottomBar = ({ children }) => (
  <Stack
    gap="sm"
    style={[
      styles.bar,
      { paddingHorizontal: usePageGutter(), paddingBottom: useBottomInset() + space.md },
    ]}
  >
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  bar: {
    ...shadows.bar,
    paddingTop: space.md,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
    backgroundColor: colors.card,
  },
});

export default BottomBar;
