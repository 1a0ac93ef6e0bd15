import type { DocumentPicker } from '../../../src/services/device/documentPicker';
import {
  JPEG_QUALITY,
  MAX_IMAGE_SIDE_PX,
  type ImagePicker,
} from '../../../src/services/device/imagePicker';
import { createLocalFile } from './files';

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

export const browserImagePicker: ImagePicker = {
  async pickImage() {
    const file = await chooseFile('image/*');
    if (!file) {
      return undefined;
    }
    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d', { alpha: false })?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { ...createLocalFile(jpeg, file.name.replace(/\.\w+$/, '.jpg')), width, height };
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await chooseFile('');
    return file && createLocalFile(file, file.name);
  },
};
