import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, radius, shadows, space } from '../../constants/theme';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import AboveLayers from '../modals/AboveLayers';
import IconBadge from '../pills/IconBadge';
import Text from '../text/Text';

const config = {
  success: ({ text1, text2, isVisible }) =>
    isVisible && (
      <Row role="status" style={styles.toast}>
        <IconBadge solid icon="checkmark" tone="success" size="sm" />
        <Stack gap="xxs" fill>
          <Text variant="label">{text1}</Text>
          {Boolean(text2) && (
            <Text variant="caption" color="secondary">
              {text2}
            </Text>
          )}
        </Stack>
      </Row>
    ),
};

const ToastHost = () => (
  <AboveLayers>
    <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />
  </AboveLayers>
);

const styles = StyleSheet.create({
  // Taps pass through, so the app bar under it stays usable.
  toast: {
    ...shadows.raised,
    alignSelf: 'stretch',
    pointerEvents: 'none',
    marginHorizontal: space.md,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});

export default ToastHost;
