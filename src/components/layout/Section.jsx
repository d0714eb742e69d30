import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import Text from '../text/Text';
import Stack from './Stack';

const Section = ({ title, children }) => (
  <Stack gap="sm">
    {Boolean(title) && (
      <Text variant="overline" color="hint" role="heading" style={styles.title}>
        {title}
      </Text>
    )}
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.xs },
});

export default Section;
