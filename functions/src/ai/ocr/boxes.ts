import type { Box } from '../../ports/textRecognizer';

export type Span = Pick<Box, 'left' | 'right'>;

export function getCenterX({ left, right }: Span): number {
  return (left + right) / 2;
}

export function getCenterY({ top, bottom }: Box): number {
  return (top + bottom) / 2;
}

export function getWidth({ left, right }: Span): number {
  return right - left;
}

export function getHeight({ top, bottom }: Box): number {
  return bottom - top;
}

/** Returns the width that a and b share, which is negative if a gap separates them. */
export function getHorizontalOverlap(a: Span, b: Span): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}
