import type { ocrActions, pocketActions } from '../../../contracts/pocket/actions';
import type { ActionHandlers } from '../actions/actionHandler';
import { deleteDocument } from './documents/deleteDocument';
import { extractHandwriting } from './documents/extractHandwriting';
import { getDocumentUrl } from './documents/getDocumentUrl';
import { saveDocument } from './documents/saveDocument';
import { createIntakePhotoUpload, removeUnusedPhotoJob } from './intakes/createIntakePhotoUpload';
import { extractLineItems } from './intakes/extractLineItems';
import { findStockMatch } from './intakes/findStockMatch';
import { getIntakePhotoUrls } from './intakes/getIntakePhotoUrls';
import { postIntake } from './intakes/postIntake';
import { searchStockMatches } from './intakes/searchStockMatches';

export const pocketHandlers: ActionHandlers<typeof ocrActions & typeof pocketActions> = {
  createIntakePhotoUpload,
  deleteDocument,
  extractHandwriting,
  extractLineItems,
  findStockMatch,
  getDocumentUrl,
  getIntakePhotoUrls,
  postIntake,
  saveDocument,
  searchStockMatches,
};

export const pocketJobs = [removeUnusedPhotoJob];
