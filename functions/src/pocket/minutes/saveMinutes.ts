import { AppError } from '../../../../contracts/errors';
import type { ActionHandler } from '../../actions/actionHandler';
import { getMinutesRef } from './collections';
import { requireOwnMinutes } from './guards';

export const saveMinutes: ActionHandler<'saveMinutes'> = ({ minutesId, ...content }, context) =>
  context.firestore.runTransaction(async transaction => {
    const minutesRef = getMinutesRef(context, minutesId);
    const minutes = requireOwnMinutes(context, await transaction.get(minutesRef));
    if (minutes.state === 'processing') {
      throw new AppError({ code: 'minutes_processing' });
    }
    transaction.update(minutesRef, { ...content, state: 'saved', failure: null });
  });
