import { getCenterX, getWidth } from './boxes';
import type { TextCore } from './detectText';
import { fitLinearModel } from './fitLinearModel';
import { getMean, getMedian } from './statistics';

/** A band of the raster that holds one run of text. It follows the text's slope and curvature. */
export interface TextRegion {
  left: number;
  right: number;
  height: number;
  getCenterY(x: number): number;
}

/** The network shrinks a line on each side by about this share of the core's thickness. */
const VERTICAL_MARGIN_RATIO = 0.75;
const HORIZONTAL_MARGIN_RATIO = 0.9;
/** The longer a core is, the more it can slope and bend against these ridge penalties. */
const CENTER_LINE_PENALTIES = [1e-6, 0.002, 0.01, 0.03];
/** The unit of the center line's polynomial, in core thicknesses. */
const CURVE_UNIT = 20;
/** A narrower region, in line heights, holds one or two characters. */
const MAX_SHORT_ASPECT_RATIO = 2;
const MAX_SHORT_HEIGHT_RATIO = 1.15;
const NEIGHBOR_COUNT = 5;

/** Converts cores to regions. The core of a lone digit is too small to tell its height. */
export function toTextRegions(cores: TextCore[]): TextRegion[] {
  const regions = cores.map(toTextRegion);
  const isShort = (region: TextRegion) => getWidth(region) < MAX_SHORT_ASPECT_RATIO * region.height;
  const longRegions = regions.filter(region => !isShort(region));
  return regions.map(region =>
    isShort(region) && longRegions.length > 0 ? resizeLikeNeighbors(region, longRegions) : region,
  );
}

function resizeLikeNeighbors(region: TextRegion, longRegions: TextRegion[]): TextRegion {
  const centerX = getCenterX(region);
  const getDistance = (other: TextRegion) =>
    Math.abs(other.getCenterY(getCenterX(other)) - region.getCenterY(centerX));
  const neighbors = longRegions.toSorted((a, b) => getDistance(a) - getDistance(b));
  const lineHeight = getMedian(neighbors.slice(0, NEIGHBOR_COUNT).map(({ height }) => height));
  const height = Math.min(Math.max(region.height, lineHeight), MAX_SHORT_HEIGHT_RATIO * lineHeight);
  const width = Math.max(getWidth(region), height);
  return { ...region, height, left: centerX - width / 2, right: centerX + width / 2 };
}

function toTextRegion({ points, scale }: TextCore): TextRegion {
  const yValuesByX = new Map<number, number[]>();
  for (const { x, y } of points) {
    const yValues = yValuesByX.get(x) ?? [];
    yValues.push(y);
    yValuesByX.set(x, yValues);
  }
  const slices = [...yValuesByX].map(([x, yValues]) => ({
    x: (x + 0.5) * scale.x,
    y: (getMean(yValues) + 0.5) * scale.y,
    thickness: yValues.length * scale.y,
  }));
  const thickness = getMedian(slices.map(slice => slice.thickness));
  const left = Math.min(...slices.map(({ x }) => x));
  const right = Math.max(...slices.map(({ x }) => x));

  function getFeatures(x: number): number[] {
    const offset = (x - (left + right) / 2) / (CURVE_UNIT * thickness);
    return [1, offset, offset ** 2, offset ** 3];
  }
  const predictY = fitLinearModel(
    slices.map(({ x, y }) => ({ features: getFeatures(x), value: y, weight: scale.x / thickness })),
    CENTER_LINE_PENALTIES,
  );
  return {
    left: left - HORIZONTAL_MARGIN_RATIO * thickness,
    right: right + HORIZONTAL_MARGIN_RATIO * thickness,
    height: thickness * (1 + 2 * VERTICAL_MARGIN_RATIO),
    getCenterY: x => predictY(getFeatures(x)),
  };
}
