import { StyleSheet } from 'react-native';

import { radius, size, space, tones } from '../../constants/theme';
import Row from '../layout/Row';
import Icon from '../text/Icon';
import Text from '../text/Text';

/** A strip at the top that says why what follows may not be what the server holds. */
const Banner = ({ icon, title, text, action, style }) => (
  <Row role="status" gap="sm" style={[styles.banner, style]}>
    <Icon name={icon} color="warning" />
    <Row wrap fill gap="xs" style={styles.texts}>
      <Text variant="label" color="warning">
        {title}
      </Text>
      {Boolean(text) && (
        <Text variant="caption" color="warning">
          {text}
        </Text>
      )}
    </Row>
    {action}
  </Row>
);

const styles = StyleSheet.create({
  banner: {
    minHeight: size.iconBadge.sm,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: tones.warning.tint,
  },
  texts: { rowGap: 0, paddingVertical: space.xs },
});

export default Banner;
