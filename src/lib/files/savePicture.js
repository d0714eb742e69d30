import { SaveFormat } from 'expo-image-manipulator';

// A phone cannot paint a background, and a JPEG turns what is transparent black.
export const savePicture = async (context, { mayBeTransparent, compress }) =>
  (await context.renderAsync()).saveAsync({
    format: mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG,
    compress,
  });
