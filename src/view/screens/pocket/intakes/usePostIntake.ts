import { hasErrorCode } from '../../../../../contracts/errors';
import { parseInput } from '../../../../../contracts/parseInput';
import { pocketActions } from '../../../../../contracts/pocket/actions';
import { useConfirm, useToast } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useMembers } from '../../../../hooks/useMembers';
import { useSubmit } from '../../../../hooks/useSubmit';
import type { AppServices } from '../../../../services/appServices';
import { useServices } from '../../../../shared/context/ServicesContext';
import { useSession } from '../../../../shared/context/SessionContext';
import { formatCount } from '../../../../shared/utils/formatText';
import type { DraftPage, IntakeDraft } from './intakeDraft';

function createPostInput({ id, supplierName, lines }: IntakeDraft) {
  return parseInput(pocketActions.postIntake.input, {
    intakeId: id,
    supplierName,
    pageIds: [],
    lines: lines
      .filter(line => line.resolution !== 'skip')
      .map(line => ({ ...line, stockItemId: line.match?.stockItemId })),
  });
}

/** Resolves to the ids of the uploaded pages. A missing file does not block the delivery. */
async function uploadPages({ backend, device }: AppServices, intakeId: string, pages: DraftPage[]) {
  const pageIds = await Promise.all(
    pages.map(async ({ id: pageId, relativePath, contentType, byteCount }) => {
      const uri = await device.files.getUri(relativePath);
      if (!uri) {
        return [];
      }
      const upload = { intakeId, pageId, contentType, byteCount };
      const { target } = await backend.callAction('createIntakePhotoUpload', upload);
      if (target) {
        await device.files.uploadFile(uri, target);
      }
      return [pageId];
    }),
  );
  return pageIds.flat();
}

/** Uploads the photos and posts the draft. It asks first if the same lines were posted recently. */
export function usePostIntake(draft: IntakeDraft, onPosted: () => void) {
  const services = useServices();
  const { backend } = services;
  const { user } = useSession();
  const { getName } = useMembers();
  const { formatDay, formatTime } = useFormatter();
  const confirm = useConfirm();
  const showToast = useToast();

  /** Rethrows any error but `duplicate_intake`. */
  function confirmDuplicate(error: unknown): Promise<boolean> {
    if (!hasErrorCode(error, 'duplicate_intake')) {
      throw error;
    }
    const { postedBy, postedAtMs } = error.details;
    const name = postedBy === user.id ? 'You' : getName(postedBy);
    return confirm({
      title: 'Already added?',
      text: `${name} added the same lines (${formatDay(postedAtMs)}, ${formatTime(postedAtMs)}). Add them again only if this is a second delivery.`,
      confirmLabel: 'Add again',
      cancelLabel: "Don't add",
    });
  }

  return useSubmit(async () => {
    const input = createPostInput(draft);
    input.pageIds = await uploadPages(services, draft.id, draft.pages);
    const result = await backend
      .callAction('postIntake', input)
      .catch(async error =>
        (await confirmDuplicate(error))
          ? backend.callAction('postIntake', { ...input, isDuplicateConfirmed: true })
          : undefined,
      );
    if (result) {
      showToast(
        result.wasAlreadyPosted
          ? 'This scan was already in stock. Nothing new was added.'
          : `${formatCount(input.lines.length, 'line')} added to stock`,
        result.wasAlreadyPosted ? 'info' : 'success',
      );
      onPosted();
    }
  });
}
