import { StyleSheet, View } from 'react-native';

import Text from '../../../components/text/Text';
import { colors, radius, space } from '../../../constants/theme';

const DaySeparator = ({ label }) => (
  <View style={styles.day}>
    <Text variant="pill" color="secondary" role="heading">
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  day: {
    alignSelf: 'center',
    marginTop: space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
});

export default DaySeparator;
