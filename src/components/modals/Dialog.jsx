import { ScrollView, StyleSheet } from 'react-native';

import { colors, radius, size, space } from '../../constants/theme';
import Stack from '../layout/Stack';
import IconBadge from '../pills/IconBadge';
import Text from '../text/Text';
import Overlay from './Overlay';

/** A question in the middle of the screen, open for as long as it is rendered. */
const Dialog = ({ icon, tone, title, text, buttons, onClose, children }) => (
  <Overlay label={title} justify="center" onClose={onClose}>
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.dialog}
      contentContainerStyle={styles.content}
    >
      <Stack gap="sm" align="center">
        <IconBadge icon={icon} tone={tone} size="lg" />
        <Text variant="section" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {text}
        </Text>
      </Stack>
      {children}
      <Stack gap="sm">{buttons}</Stack>
    </ScrollView>
  </Overlay>
);

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: size.narrow,
    marginBottom: space.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.lg, padding: space.xl },
});

export default Dialog;
