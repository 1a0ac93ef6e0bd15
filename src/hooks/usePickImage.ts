import type { ImageSource, PickedImage } from '../services/device/imagePicker';
import { useServices } from '../shared/context/ServicesContext';
import { useEnsurePermission } from './useEnsurePermission';

/** Returns a function that resolves to undefined if the user cancels or withholds the camera. */
export function usePickImage(): (source: ImageSource) => Promise<PickedImage | undefined> {
  const { imagePicker } = useServices().device;
  const ensurePermission = useEnsurePermission();
  return async source =>
    source === 'library' || (await ensurePermission('camera'))
      ? imagePicker.pickImage(source)
      : undefined;
}
