import { StyleSheet, View } from 'react-native';

import Row from '../../../../components/layout/Row';
import Text from '../../../../components/text/Text';
import { radius, space } from '../../../../constants/theme';

const LegendRow = ({ color, label, value }) => (
  <Row gap="sm" accessible>
    <View style={[styles.swatch, { backgroundColor: color }]} />
    <Text color="secondary" fill>
      {label}
    </Text>
    <Text variant="strong">{value}</Text>
  </Row>
);

const styles = StyleSheet.create({
  swatch: { width: space.md, height: space.md, borderRadius: radius.xs },
});

export default LegendRow;
