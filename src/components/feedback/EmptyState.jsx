import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import Button from '../buttons/Button';
import Stack from '../layout/Stack';
import IconBadge from '../pills/IconBadge';
import Text from '../text/Text';

const ACTION_WIDTH = 220;

/** `action` holds the props of the button that says what to do next. */
const EmptyState = ({ icon, tone, title, text, action, alternative, children }) => (
  <Stack align="center" gap="lg" style={styles.empty}>
    <IconBadge icon={icon} tone={tone} size="xl" />
    <Stack gap="xs" align="center" style={styles.texts}>
      <Text variant="section" role="heading" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {text}
      </Text>
    </Stack>
    {children}
    {Boolean(action) && <Button style={styles.action} {...action} />}
    {Boolean(alternative) && <Button style={styles.action} {...alternative} />}
  </Stack>
);

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  action: { minWidth: ACTION_WIDTH },
  texts: { alignSelf: 'stretch' },
});

export default EmptyState;
