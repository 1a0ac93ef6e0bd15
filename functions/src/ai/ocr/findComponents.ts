export interface Point {
  x: number;
  y: number;
}

/** Returns the 4-connected sets of pixels whose value exceeds threshold. values is row-major. */
export function findComponents(values: Float32Array, width: number, threshold: number): Point[][] {
  const isVisited = new Uint8Array(values.length);
  const components: Point[][] = [];

  function visitPixel(x: number, y: number, component: Point[]): void {
    const index = y * width + x;
    if (x >= 0 && x < width && !isVisited[index] && (values[index] ?? 0) > threshold) {
      isVisited[index] = 1;
      component.push({ x, y });
    }
  }

  values.forEach((value, index) => {
    if (value <= threshold || isVisited[index]) {
      return;
    }
    const component: Point[] = [];
    visitPixel(index % width, Math.floor(index / width), component);
    // The iteration also reaches the points that it appends.
    for (const { x, y } of component) {
      visitPixel(x - 1, y, component);
      visitPixel(x + 1, y, component);
      visitPixel(x, y - 1, component);
      visitPixel(x, y + 1, component);
    }
    components.push(component);
  });
  return components;
}
