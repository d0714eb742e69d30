import { StyleSheet, View } from 'react-native';

import { colors, radius, size as sizes, tones } from '../../constants/theme';
import Icon from '../text/Icon';

const SHAPES = {
  sm: { icon: 'md', corners: radius.md },
  md: { icon: 'lg', corners: radius.control },
  lg: { icon: 'lg', corners: radius.round },
  xl: { icon: 'xl', corners: radius.round },
};

/** An icon on its tone's tint, or in white on the tone itself when `solid`. */
const IconBadge = ({ icon, tone = 'primary', size = 'md', solid }) => {
  const { color, tint } = tones[tone];
  const side = sizes.iconBadge[size];
  return (
    <View
      style={[
        styles.badge,
        {
          width: side,
          height: side,
          borderRadius: SHAPES[size].corners,
          backgroundColor: solid ? color : tint,
        },
      ]}
    >
      <Icon name={icon} size={SHAPES[size].icon} color={solid ? colors.inverse : color} />
    </View>
  );
};

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });

export default IconBadge;
