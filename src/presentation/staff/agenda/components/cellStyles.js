import { StyleSheet } from 'react-native';

import { radius, size, space } from '../../../../constants/theme';

export const cellStyles = StyleSheet.create({
  cell: {
    flex: 1,
    justifyContent: 'center',
    minHeight: size.touch,
    padding: space.sm,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  centred: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
