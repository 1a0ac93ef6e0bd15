import { Matrix, solve } from 'ml-matrix';
import { getSum } from './statistics';

export interface Observation {
  features: number[];
  value: number;
  weight: number;
}

/**
 * Fits weighted least squares and returns the function that predicts a value from features.
 * penalties holds one positive ridge penalty for each feature, so any observations have a solution.
 */
export function fitLinearModel(
  observations: Observation[],
  penalties: number[],
): (features: number[]) => number {
  const sumWeighted = (getTerm: (observation: Observation) => number) =>
    getSum(observations.map(observation => observation.weight * getTerm(observation)));
  const gramMatrix = penalties.map((_, row) =>
    penalties.map((__, column) =>
      sumWeighted(({ features }) => (features[row] ?? 0) * (features[column] ?? 0)),
    ),
  );
  const moments = penalties.map((_, row) =>
    sumWeighted(({ features, value }) => (features[row] ?? 0) * value),
  );
  const coefficients = solve(
    Matrix.diag(penalties).add(gramMatrix),
    Matrix.columnVector(moments),
  ).to1DArray();
  return features => getSum(features.map((feature, index) => feature * (coefficients[index] ?? 0)));
}
