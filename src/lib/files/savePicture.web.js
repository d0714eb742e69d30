import { SaveFormat } from 'expo-image-manipulator';

import { colors } from '../../constants/theme';

export const savePicture = async (context, { size, compress }) => {
  const onWhite = await context.extent({ ...size, backgroundColor: colors.card }).renderAsync();
  return onWhite.saveAsync({ format: SaveFormat.JPEG, compress });
};
