import type { LocalFile } from './files';

export const MAX_IMAGE_SIDE_PX = 2048;
export const JPEG_QUALITY = 0.8;

export type ImageSource = 'camera' | 'library';

export interface PickedImage extends LocalFile {
  width: number;
  height: number;
}

export interface ImagePicker {
  /**
   * Resolves to a temporary file scaled to MAX_IMAGE_SIDE_PX, or to undefined on cancellation.
   * A library PNG or GIF keeps its format. The `camera` source requires the camera permission.
   */
  pickImage(source: ImageSource): Promise<PickedImage | undefined>;
}
