import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Icon from '../../../components/text/Icon';
import { radius, space, tones } from '../../../constants/theme';
import { wordFor } from '../../../utils/codes';
import Place from './Place';
import { LANDMARKS } from './landmarks';
import { CELL } from './plan';

const UNKNOWN = { icon: 'location', ...tones.neutral };

/** A landmark, or one of the editor's own marks, which brings its `look` and its `label`. */
const Sign = ({ place, ...box }) => {
  const { icon, color, tint, style } = place.look ?? LANDMARKS[place.kind] ?? UNKNOWN;
  const label = place.label ?? wordFor('popup.landmarks', place.kind);
  const isWide = box.width > CELL.width;
  return (
    <Place place={place} label={label} {...box}>
      <View style={[styles.sign, isWide && styles.wide, { backgroundColor: tint }, style]}>
        <Icon name={icon} size="lg" color={color} />
        {!place.look && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.name, isWide && styles.wideName, { color }]}
          >
            {label}
          </Text>
        )}
      </View>
    </Place>
  );
};

const styles = StyleSheet.create({
  sign: {
    height: 50,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.xs,
    marginVertical: 'auto',
    borderRadius: radius.control,
  },
  wide: { flexDirection: 'row', gap: space.sm },
  name: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
  wideName: { fontSize: 18, lineHeight: 24 },
});

export default memo(Sign);
