import { StyleSheet } from 'react-native';

import { radius, space, tones } from '../../constants/theme';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import Icon from '../text/Icon';
import Text from '../text/Text';

const ICONS = { danger: 'alert-circle', warning: 'warning', success: 'checkmark-circle' };

/** A tinted box with something to know. Children, such as a button, go under the text. */
const Notice = ({ tone = 'primary', icon, title, text, children, ...props }) => {
  const { color, tint } = tones[tone];
  return (
    <Stack gap="sm" style={[styles.notice, { backgroundColor: tint }]} {...props}>
      <Row gap="sm" align="flex-start">
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} color={color} />
        <Stack gap="xxs" fill style={styles.texts}>
          {Boolean(title) && (
            <Text variant="label" color={color}>
              {title}
            </Text>
          )}
          {Boolean(text) && (
            <Text variant="caption" color={title ? 'text' : color}>
              {text}
            </Text>
          )}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
};

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.md },
  texts: { alignSelf: 'center' },
});

export default Notice;
