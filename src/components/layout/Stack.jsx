import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';

const Stack = ({ gap = 'md', align, fill, style, ...props }) => (
  <View style={[{ gap: space[gap], alignItems: align }, fill && styles.fill, style]} {...props} />
);

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Stack;
