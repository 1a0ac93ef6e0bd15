import { fitLinearModel } from './fitLinearModel';
import { groupRows } from './groupRows';
import { getCenterX, getCenterY, getHeight, getWidth } from './boxes';
import { moveSegment, type Segment } from './segment';
import { getMean, getMedian } from './statistics';

/** The slope of the text at one point, measured over a length in line heights. */
interface SlopeSample {
  x: number;
  y: number;
  slope: number;
  length: number;
}

/** The penalties of a slope's constant term and of its change with x and with y. */
const SLOPE_PENALTIES = [1, 3000, 1000];
/** The vertical distance, in line heights, over which a sample influences the slope. */
const BANDWIDTH = 6;
/** The share of its weight that a sample keeps at any distance. */
const MIN_PROXIMITY = 0.02;
/** A sample that deviates by this much from the first estimate has half its weight. */
const OUTLIER_SLOPE = 0.02;

/**
 * Moves the boxes of segments vertically so that each printed row has one y. The slope is estimated
 * locally, since perspective and curled paper change it down the page: first from the segments'
 * own slopes, then also from the longer spans between the segments that this puts in one row.
 */
export function levelSegments(segments: Segment[]): Segment[] {
  const ownSamples = segments.map(({ box, slope }) => ({
    x: getCenterX(box),
    y: getCenterY(box),
    slope,
    length: getWidth(box) / getHeight(box),
  }));
  const draft = applySlopes(segments, ownSamples);
  const spanSamples = groupRows(draft).flatMap(draftRow => {
    const row = draftRow.flatMap(segment => segments[draft.indexOf(segment)] ?? []);
    return row.flatMap((segment, index) => sampleSpan(segment, row[index + 1]));
  });
  return applySlopes(segments, [...ownSamples, ...spanSamples]);
}

function sampleSpan({ box }: Segment, next: Segment | undefined): SlopeSample[] {
  const width = next ? getCenterX(next.box) - getCenterX(box) : 0;
  if (!next || width <= 0) {
    return [];
  }
  const rise = getCenterY(next.box) - getCenterY(box);
  const x = getCenterX(box) + width / 2;
  const y = getCenterY(box) + rise / 2;
  return [{ x, y, slope: rise / width, length: width / getHeight(box) / 2 }];
}

function applySlopes(segments: Segment[], samples: SlopeSample[]): Segment[] {
  const lineHeight = getMedian(segments.map(({ box }) => getHeight(box)));
  const axisX = getMean(segments.map(({ box }) => getCenterX(box)));
  return segments.map(segment => {
    const getSlope = fitSlope(samples, axisX, getCenterY(segment.box), lineHeight);
    return moveSegment(segment, box => {
      const x = getCenterX(box);
      const rise = getSlope((x + axisX) / 2) * (x - axisX);
      return { ...box, top: box.top - rise, bottom: box.bottom - rise };
    });
  });
}

/** Returns the slope as a function of x for the row at rowY, by robust local regression. */
function fitSlope(samples: SlopeSample[], axisX: number, rowY: number, lineHeight: number) {
  const getFeatures = (x: number, y: number) => [
    1,
    (x - axisX) / lineHeight,
    (y - rowY) / lineHeight,
  ];
  const observations = samples.map(({ x, y, slope, length }) => {
    const proximity = MIN_PROXIMITY + Math.exp(-(((y - rowY) / lineHeight / BANDWIDTH) ** 2));
    return { features: getFeatures(x, y), value: slope, weight: proximity * length ** 2 };
  });
  const predictDraft = fitLinearModel(observations, SLOPE_PENALTIES);
  const robustObservations = observations.map(observation => {
    const deviation = (observation.value - predictDraft(observation.features)) / OUTLIER_SLOPE;
    return { ...observation, weight: observation.weight / (1 + deviation ** 2) };
  });
  const predictSlope = fitLinearModel(robustObservations, SLOPE_PENALTIES);
  return (x: number) => predictSlope(getFeatures(x, rowY));
}
