import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { JPEG_QUALITY, MAX_IMAGE_SIDE_PX, type ImagePicker } from '../imagePicker';

// A quality below 1 also makes iOS re-encode HEIC as JPEG.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_SIDE_PX,
  maxHeight: MAX_IMAGE_SIDE_PX,
  quality: JPEG_QUALITY,
};

export const nativeImagePicker: ImagePicker = {
  async pickImage(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return undefined;
    }
    if (errorCode) {
      throw new Error(`Image picker failed with errorCode ${errorCode}: ${errorMessage ?? source}`);
    }
    const { uri, fileName, type, fileSize, width, height } = assets?.[0] ?? {};
    if (!uri || !fileName || !type || !fileSize || !width || !height) {
      throw new Error(`Image picker returned no readable image from source ${source}`);
    }
    // iOS reports the unregistered media type image/jpg.
    const contentType = type === 'image/jpg' ? 'image/jpeg' : type;
    return { uri, name: fileName, contentType, byteCount: fileSize, width, height };
  },
};
