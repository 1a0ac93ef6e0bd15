/** Pixel coordinates on the page after it is turned upright and deskewed. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Reading {
  text: string;
  probability: number;
}

export interface RecognizedWord {
  text: string;
  box: Box;
  /** The probability of the least certain character, from 0 to 1. */
  confidence: number;
  /** The texts that an ambiguous word could be, most probable first. */
  readings?: Reading[];
}

export interface RecognizedPage {
  /** Rows of text from top to bottom, each from left to right. Empty for a blank image. */
  rows: RecognizedWord[][];
}

/** The input is not a supported image, or has more pixels than the recognizer accepts. */
export class InvalidImageError extends Error {
  override name = 'InvalidImageError';
}

export interface TextRecognizer {
  /** Resolves to the text of a JPEG, PNG or WebP image. Rejects with InvalidImageError. */
  recognizeText(image: Buffer): Promise<RecognizedPage>;
}
