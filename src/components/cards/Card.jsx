import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, size, space, tones } from '../../constants/theme';
import Touchable from '../buttons/Touchable';
import Row from '../layout/Row';
import IconBadge from '../pills/IconBadge';
import Text from '../text/Text';

/**
 * A white card. `stripe` is a tone drawn down its left edge; `title` and `icon` head it.
 * With `onPress` the whole card is one button, so it must hold no other.
 */
const Card = ({ title, icon, stripe, style, children, ...props }) => {
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, style]} {...props}>
      {Boolean(stripe) && (
        <View style={[styles.stripe, { backgroundColor: tones[stripe].color }]} />
      )}
      {Boolean(title) && (
        <Row>
          {Boolean(icon) && <IconBadge icon={icon} size="sm" />}
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
        </Row>
      )}
      {children}
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: size.stripe },
});

export default Card;
