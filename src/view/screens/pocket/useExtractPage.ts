import type { ActionOutput } from '../../../../contracts/actions';
import { AppError } from '../../../../contracts/errors';
import type { ocrActions } from '../../../../contracts/pocket/actions';
import { useServices } from '../../../shared/context/ServicesContext';
import { selectIsOnline } from '../../../shared/redux/connectionSlice';
import { useAppSelector } from '../../../shared/redux/hooks';

/** Returns a function that sends the photo at `uri` inline to an OCR action. */
export function useExtractPage<Name extends keyof typeof ocrActions>(
  action: Name,
): (uri: string) => Promise<ActionOutput<Name>> {
  const { backend, device } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  return async uri => {
    if (!isOnline) {
      throw new AppError({ code: 'offline' });
    }
    const imageBase64 = await device.files.readBase64(uri);
    const output = await backend.callAction<keyof typeof ocrActions>(action, { imageBase64 });
    return output as ActionOutput<Name>;
  };
}
