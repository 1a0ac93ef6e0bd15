import { AppError } from '../../contracts/errors';
import { DOCX_CONTENT_TYPE } from '../../contracts/media';
import { useServices } from '../shared/context/ServicesContext';
import { useSession } from '../shared/context/SessionContext';
import { getUserDirectory } from '../shared/storage/keys';
import { createFileName } from '../shared/utils/createFileName';
import { useSubmit, type Submission } from './useSubmit';

/**
 * Downloads the .docx at the URL from `getUrl` and opens or shares it, named after `title`.
 * Opening falls back to the share sheet on a phone that has no viewer for the format.
 */
export function useExportDocx(
  target: 'viewer' | 'shareSheet',
  getUrl: () => Promise<{ url: string }>,
): Submission<[title: string]> {
  const { files } = useServices().device;
  const { user } = useSession();

  return useSubmit(async (title: string) => {
    const { url } = await getUrl();
    const uri = await files
      .downloadFile(url, `${getUserDirectory(user.id)}/export.docx`)
      .catch(() => {
        throw new AppError({ code: 'unavailable' });
      });
    const file = { uri, name: createFileName(title, 'docx'), contentType: DOCX_CONTENT_TYPE };
    await (target === 'viewer'
      ? files.openFile(file).catch(() => files.shareFile(file))
      : files.shareFile(file));
  });
}
