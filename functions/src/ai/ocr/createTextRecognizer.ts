import type { TextRecognizer } from '../../ports/textRecognizer';
import type { Models } from './models';

/** Returns a recognizer that loads its engine on first use. Create one per process. */
export function createTextRecognizer(): TextRecognizer {
  let models: Promise<Models> | undefined;
  return {
    async recognizeText(image) {
      // Decoding comes first, so that an invalid image is rejected before the models load.
      const { decodeImage } = await import('./raster');
      const raster = await decodeImage(image);
      models ??= import('./models').then(({ loadModels }) => loadModels());
      const { recognizePage } = await import('./recognizePage');
      return recognizePage(raster, await models);
    },
  };
}
