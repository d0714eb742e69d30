import { StyleSheet, View } from 'react-native';

import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Text from '../../../../components/text/Text';
import { colors, radius, space } from '../../../../constants/theme';

/** A label and its value, over a bar filled to `share`. */
const Meter = ({ label, value, share, color = colors.primary, ...props }) => (
  <Stack gap="xs" {...props}>
    <Row>
      <Text variant="label" color="secondary" fill>
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </Row>
    <View style={styles.track}>
      <View
        style={[
          styles.bar,
          { width: `${100 * share}%`, backgroundColor: color },
          share > 0 && styles.seen,
        ]}
      />
    </View>
  </Stack>
);

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.line },
  bar: { height: space.sm, borderRadius: radius.round },
  seen: { minWidth: space.sm },
});

export default Meter;
