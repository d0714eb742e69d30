import { StyleSheet } from 'react-native';

import Stack from './Stack';

const Row = ({ align = 'center', justify, wrap, style, ...props }) => (
  <Stack
    align={align}
    style={[styles.row, { justifyContent: justify }, wrap && styles.wrap, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
});

export default Row;
