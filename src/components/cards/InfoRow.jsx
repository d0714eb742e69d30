import { StyleSheet } from 'react-native';

import Row from '../layout/Row';
import Text from '../text/Text';

/** A label and its value. `total` makes it the last line of a sum. */
const InfoRow = ({ label, value, total }) => (
  <Row align={total ? 'center' : 'flex-start'} justify="space-between">
    <Text variant={total ? 'cardTitle' : 'body'} color={total ? 'text' : 'secondary'} fill>
      {label}
    </Text>
    <Text variant={total ? 'amount' : 'strong'} align="right" selectable style={styles.value}>
      {value}
    </Text>
  </Row>
);

const styles = StyleSheet.create({ value: { flexShrink: 0, maxWidth: '62%' } });

export default InfoRow;
