export type Vector = readonly number[];

export function getDotProduct(left: Vector, right: Vector): number {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) {
    sum += (left[index] ?? 0) * (right[index] ?? 0);
  }
  return sum;
}

export function normalizeVector(vector: Vector): Vector {
  const length = Math.sqrt(getDotProduct(vector, vector));
  return vector.map(value => value / length);
}

export function getMeanVector(vectors: readonly Vector[]): Vector {
  return (vectors[0] ?? []).map(
    (_, index) => vectors.reduce((sum, vector) => sum + (vector[index] ?? 0), 0) / vectors.length,
  );
}

/** Returns the direction of vector as base64 of one signed byte per component. */
export function serializeVector(vector: Vector): string {
  const scale = 127 / Math.max(...vector.map(Math.abs));
  const bytes = Int8Array.from(vector, value => Math.round(value * scale));
  return Buffer.from(bytes.buffer).toString('base64');
}

/** Returns the unit vector that serializeVector wrote as base64Text. */
export function parseVector(base64Text: string): Vector {
  return normalizeVector([...new Int8Array(Buffer.from(base64Text, 'base64'))]);
}
