import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { pickFile } from '../../src/lib/files/pickFile';
import { disk, HEADS, offer } from './standIns/files';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => require('./standIns/files').fileSystem);
jest.mock('expo-image-manipulator', () => require('./standIns/files').manipulator);

const pick = async (source, file) => {
  getDocumentAsync.mockImplementation(async (options) => offer(file, options));
  launchImageLibraryAsync.mockResolvedValue(offer(file));
  const { uri, name, mime } = await pickFile(source, {});
  return { name, mime, pixels: disk.get(uri).pixels };
};

test.each([
  ['files', 'Kbis.pdf', '\r\n%PDF-1.7', undefined, ['Kbis.pdf', 'application/pdf', undefined]],
  ['files', 'A4 300.png', HEADS.png, [2480, 3508], ['A4 300.png', 'image/png', [2480, 3508]]],
  ['files', 'A4 600.jpg', HEADS.jpeg, [4960, 7016], ['A4 600.jpg', 'image/jpeg', [1697, 2400]]],
  ['files', '10-bit.heic', HEADS.heic, [4032, 3024], ['10-bit.jpg', 'image/jpeg', [2400, 1800]]],
  ['photos', 'IMG_1.jpeg', HEADS.jpeg, [3024, 4032], ['IMG_1.jpeg', 'image/jpeg', [1800, 2400]]],
  ['photos', 'clear.png', HEADS.png, [600, 200], ['clear.png', 'image/png', [600, 200]]],
])(
  'from %s, %s is made fit to upload',
  async (source, picked, head, size, [name, mime, pixels]) => {
    expect(await pick(source, { name: picked, head, pixels: size })).toEqual({
      name,
      mime,
      pixels,
    });
  },
);

test.each([
  ['Film.mp4', '\0\0\0\x18ftypmp42', 'file_type'],
  ['Papers.zip', 'PK\x03\x04 %PDF-1.7', 'file_type'],
  ['Broken.png', HEADS.png, 'image_unreadable'],
])('%s is refused with its cause', async (name, head, code) => {
  await expect(pick('files', { name, head })).rejects.toMatchObject({ code });
});

test.each([
  ['photos', launchImageLibraryAsync],
  ['camera', launchCameraAsync],
  ['files', getDocumentAsync],
])('a failure of %s is not taken for denied access', async (source, picker) => {
  const onDenied = jest.fn();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.mockRejectedValue({ code: 'ERR_FAILED_TO_READ_IMAGE' });
  await expect(pickFile(source, { onDenied })).rejects.toMatchObject({ code: `${source}_failed` });
  expect(onDenied).not.toHaveBeenCalled();
});
