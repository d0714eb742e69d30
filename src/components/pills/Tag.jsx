import { StyleSheet } from 'react-native';

import { radius, space, tones } from '../../constants/theme';
import Row from '../layout/Row';
import Icon from '../text/Icon';
import Text from '../text/Text';

/** A small fact that cannot be tapped. */
const Tag = ({ label, icon, tone = 'neutral' }) => {
  const { color, tint } = tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: tint }]}>
      {Boolean(icon) && <Icon name={icon} size="xs" color={color} />}
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.sm },
});

export default Tag;
