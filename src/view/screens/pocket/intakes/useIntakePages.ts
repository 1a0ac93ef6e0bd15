import { useEffect, useEffectEvent } from 'react';
import { AppError } from '../../../../../contracts/errors';
import { useServices } from '../../../../shared/context/ServicesContext';
import { useSession } from '../../../../shared/context/SessionContext';
import { toErrorDetails } from '../../../../shared/errors/toErrorDetails';
import { useExtractPage } from '../useExtractPage';
import { usePickPage, type PickedPage } from '../usePickPage';
import {
  applyPageResult,
  getDraftDirectory,
  removePage,
  updatePage,
  type DraftPage,
  type IntakeDraft,
} from './intakeDraft';
import { storeDraftPage } from './storeDraftPage';
import type { ChangeDraft } from './useIntakeDraft';

export type IntakePages = ReturnType<typeof useIntakePages>;

/** Reads the draft's pending page. A page can be added only once the previous one is done. */
export function useIntakePages(draft: IntakeDraft, changeDraft: ChangeDraft) {
  const { files } = useServices().device;
  const { user } = useSession();
  const extractLineItems = useExtractPage('extractLineItems');
  const unreadPage = draft.pages.find(page => page.status !== 'done');
  const pendingPage = unreadPage?.status === 'pending' ? unreadPage : undefined;

  async function extractPage({ relativePath }: DraftPage) {
    const uri = await files.getUri(relativePath);
    if (!uri) {
      throw new AppError({ code: 'invalid_image' });
    }
    return extractLineItems(uri);
  }

  const readPage = useEffectEvent(async (page: DraftPage) => {
    const result = await extractPage(page).catch(error => ({ error: toErrorDetails(error) }));
    changeDraft(current => applyPageResult(current, page.id, result));
  });

  useEffect(() => {
    if (pendingPage) {
      void readPage(pendingPage);
    }
  }, [pendingPage]);

  function discardPage({ id, relativePath }: DraftPage) {
    changeDraft(current => removePage(current, id));
    void files.removeFile(relativePath);
  }

  /** Replaces the page that could not be read, if there is one. */
  async function addPage(photo: PickedPage) {
    const page = await storeDraftPage(files, getDraftDirectory(user.id, draft.id), photo);
    if (unreadPage) {
      discardPage(unreadPage);
    }
    changeDraft(current => ({ ...current, pages: [...current.pages, page] }));
  }

  return {
    unreadPage,
    pickPage: usePickPage(addPage).submit,
    discardPage,
    resendPage: ({ id }: DraftPage) =>
      changeDraft(current => updatePage(current, id, { status: 'pending', error: undefined })),
  };
}
