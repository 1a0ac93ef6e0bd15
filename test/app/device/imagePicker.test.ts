import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativeImagePicker } from '../../../src/services/device/native/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const asset = {
  uri: 'file:///tmp/a.jpg',
  fileName: 'a.jpg',
  type: 'image/jpg',
  fileSize: 900,
  width: 2048,
  height: 1536,
};

it('requests 2048 px at quality 0.8', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ assets: [asset] });
  await nativeImagePicker.pickImage('camera');
  expect(launchCamera).toHaveBeenCalledWith({
    mediaType: 'photo',
    maxWidth: 2048,
    maxHeight: 2048,
    quality: 0.8,
  });
});

it('converts an iOS asset to a PickedImage with a registered contentType', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });
  expect(await nativeImagePicker.pickImage('library')).toEqual({
    uri: 'file:///tmp/a.jpg',
    name: 'a.jpg',
    contentType: 'image/jpeg',
    byteCount: 900,
    width: 2048,
    height: 1536,
  });
});

it('resolves to undefined on cancellation', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
  expect(await nativeImagePicker.pickImage('library')).toBeUndefined();
});

it('rejects with the errorCode', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(nativeImagePicker.pickImage('camera')).rejects.toThrow('camera_unavailable');
});

it('rejects an empty asset', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ ...asset, fileSize: 0 }] });
  await expect(nativeImagePicker.pickImage('library')).rejects.toThrow('no readable image');
});
