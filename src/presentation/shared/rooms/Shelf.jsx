import { ScrollView, StyleSheet } from 'react-native';

import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { space } from '../../../constants/theme';

/** A titled line of choices that scrolls sideways, out to the screen's edges. */
const Shelf = ({ title, children, ...props }) => (
  <Stack gap="xs" {...props}>
    <Text variant="pill" color="secondary" role="heading">
      {title}
    </Text>
    <ScrollView horizontal style={styles.shelf} contentContainerStyle={styles.choices}>
      {children}
    </ScrollView>
  </Stack>
);

const styles = StyleSheet.create({
  shelf: { flexGrow: 0, marginHorizontal: -space.lg },
  choices: { gap: space.sm, paddingHorizontal: space.lg },
});

export default Shelf;
