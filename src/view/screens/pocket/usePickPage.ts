import { parseInput } from '../../../../contracts/parseInput';
import { pagePhotoSchema, type PagePhoto } from '../../../../contracts/pocket/fields';
import { usePickImage } from '../../../hooks/usePickImage';
import { useSubmit, type Submission } from '../../../hooks/useSubmit';
import type { ImageSource } from '../../../services/device/imagePicker';

export interface PickedPage extends PagePhoto {
  uri: string;
  aspectRatio: number;
}

/** Picks a photo and passes it to `onPick`, unless the user cancels or its type or size is refused. */
export function usePickPage(
  onPick: (page: PickedPage) => void | Promise<void>,
): Submission<[ImageSource]> {
  const pickImage = usePickImage();
  return useSubmit(
    async (source: ImageSource) => {
      const image = await pickImage(source);
      if (image) {
        const { uri, width, height } = image;
        await onPick({ ...parseInput(pagePhotoSchema, image), uri, aspectRatio: width / height });
      }
    },
    { isLocal: true },
  );
}
