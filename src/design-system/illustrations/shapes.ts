/** The role of a colour in a drawing. Illustration maps each role to the current theme. */
export type Paint = 'paper' | 'line' | 'ink' | 'gold' | 'white';

/** An SVG path on a 160 × 160 canvas, stroked if strokeWidth is set and filled otherwise. */
export interface Shape {
  path: string;
  paint: Paint;
  strokeWidth?: number;
}

export function fillPath(paint: Paint, path: string): Shape {
  return { paint, path };
}

export function strokePath(paint: Paint, path: string, strokeWidth = 6): Shape {
  return { paint, path, strokeWidth };
}

export function fillCircle(paint: Paint, x: number, y: number, radius: number): Shape {
  const arc = `a${radius} ${radius} 0 1 0`;
  return fillPath(paint, `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`);
}

export function fillRect(
  paint: Paint,
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): Shape {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return fillPath(
    paint,
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
      `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}z`,
  );
}

export function fillSparkle(x: number, y: number): Shape {
  return fillPath('gold', `M${x} ${y - 13}q2 11 13 13q-11 2-13 13q-2-11-13-13q11-2 13-13z`);
}
