import type { PocketErrorDetails } from '../../../contracts/pocket/errors';
import { MAX_INTAKE_LINE_COUNT } from '../../../contracts/pocket/models';
import type { ErrorMessages } from './errorMessages';

export const pocketErrorMessages: ErrorMessages<PocketErrorDetails> = {
  invalid_image: "That file isn't a photo that Tillside can read. Use a JPEG, PNG or WebP photo.",
  no_text_found: 'There is no writing in that photo. Fill the frame with the page, in good light.',
  no_items_found: 'No items were found in that photo. Lay the page flat and get every column in.',
  too_many_lines: `A scan can have up to ${MAX_INTAKE_LINE_COUNT} lines. Start a new scan for this page.`,
  stock_item_not_found: ({ lineName }) =>
    `The item matched to “${lineName}” is no longer in your stock list. Tap the line to change it.`,
  duplicate_intake: 'The same lines have already been added to stock.',
};
