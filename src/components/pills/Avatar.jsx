import { StyleSheet, View } from 'react-native';

import { radius, size as sizes, tones } from '../../constants/theme';
import Text from '../text/Text';

const TONES = [tones.primary, tones.lagoon, tones.accent, tones.warning, tones.success];
const VARIANTS = { sm: 'label', md: 'cardTitle', lg: 'section', xl: 'title' };

/** A person's initials, always in the same colour. */
const Avatar = ({ name, size = 'md' }) => {
  const initials = name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('');
  const { color, tint } = TONES[name.length % TONES.length];
  const side = sizes.iconBadge[size];
  return (
    <View aria-hidden style={[styles.avatar, { width: side, height: side, backgroundColor: tint }]}>
      <Text variant={VARIANTS[size]} color={color} allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});

export default Avatar;
