import { AppError } from '../../../contracts/errors';
import type { Dependencies } from '../dependencies';
import { InvalidImageError, type RecognizedPage } from '../ports/textRecognizer';

/** Returns the text of an inline image. Throws `invalid_image` or `no_text_found`. */
export async function recognizeInlineImage(
  { textRecognizer }: Dependencies,
  imageBase64: string,
): Promise<RecognizedPage> {
  const page = await textRecognizer
    .recognizeText(Buffer.from(imageBase64, 'base64'))
    .catch((error: unknown) => {
      throw error instanceof InvalidImageError ? new AppError({ code: 'invalid_image' }) : error;
    });
  if (page.rows.length === 0) {
    throw new AppError({ code: 'no_text_found' });
  }
  return page;
}
