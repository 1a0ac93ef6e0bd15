import type { LocalFile } from './files';

export interface DocumentPicker {
  /** Resolves to a temporary copy of the document, or to undefined on cancellation. */
  pickDocument(): Promise<LocalFile | undefined>;
}
