import type { ErrorDetails } from '../../../contracts/errors';

/** The user's words for each code of `Details`. */
export type ErrorMessages<Details extends ErrorDetails> = {
  [Code in Details['code']]: string | ((details: Extract<Details, { code: Code }>) => string);
};
