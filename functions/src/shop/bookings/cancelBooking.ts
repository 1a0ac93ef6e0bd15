import { AppError } from '../../../../contracts/errors';
import type { ActionHandler } from '../../actions/actionHandler';
import { changeBooking } from './changeBooking';

export const cancelBooking: ActionHandler<'cancelBooking'> = async (input, context) => {
  const fields = { state: 'cancelled' as const };
  await changeBooking(context, {
    ...input,
    updatedBy: context.user.id,
    fields,
    buildContent(current) {
      if (!current) {
        throw new AppError({ code: 'not_found' });
      }
      return { ...current, ...fields };
    },
  });
};
