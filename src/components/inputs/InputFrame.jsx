import { StyleSheet } from 'react-native';

import { colors, radius, size, space } from '../../constants/theme';
import Row from '../layout/Row';
import Icon from '../text/Icon';

const InputFrame = ({ icon, focused, invalid, children }) => (
  <Row gap="sm" style={[styles.frame, focused && styles.focused, invalid && styles.invalid]}>
    {Boolean(icon) && <Icon name={icon} color={focused ? 'primary' : 'hint'} />}
    {children}
  </Row>
);

const styles = StyleSheet.create({
  frame: {
    minHeight: size.control,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 ${space.xxs}px ${colors.primarySoft}` },
  invalid: { borderColor: colors.danger },
});

export default InputFrame;
