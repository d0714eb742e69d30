import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

const CACHE = 'file:///app-cache';

export const HEADS = {
  png: '\x89PNG\r\n\x1a\n',
  jpeg: '\xff\xd8\xff\xe0\0\x10JFIF\0\x01',
  heic: '\0\0\0\x18ftypheix',
};

/** Files by address, each as its first bytes and, for a picture, its `[width, height]`. */
export const disk = new Map();

const write = (folder, file) => {
  const uri = `${folder}/${randomUUID()}`;
  disk.set(uri, file);
  return { uri };
};

/** A picker's result. In Expo Go on Android, the file picker copies outside the app's own cache. */
export const offer = (file, filePickerOptions) => {
  const onAndroid =
    filePickerOptions?.copyToCacheDirectory === false ? 'content:/' : 'file:///expo-go';
  const folder = filePickerOptions && Platform.OS === 'android' ? onAndroid : CACHE;
  return { assets: [{ ...write(folder, file), name: file.name, fileName: file.name }] };
};

class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }

  async copy({ uri }) {
    disk.set(uri, disk.get(this.uri));
  }

  async arrayBuffer() {
    if (!this.uri.startsWith(CACHE)) throw new Error('Missing READ permission');
    return Uint8Array.from(Buffer.from(disk.get(this.uri).head, 'latin1')).buffer;
  }
}

export const fileSystem = { File, Paths: { cache: CACHE } };

const manipulate = (uri) => {
  let { pixels } = disk.get(uri);
  return {
    resize: ({ width, height }) => (pixels = [width, height]),
    renderAsync: async () => {
      if (!pixels) throw new Error('Could not load the image');
      const [width, height] = pixels;
      return {
        width,
        height,
        saveAsync: ({ format }) => write(CACHE, { head: HEADS[format], pixels }),
      };
    },
  };
};

export const manipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
