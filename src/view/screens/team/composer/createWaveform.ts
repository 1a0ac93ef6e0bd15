import { WAVEFORM_LENGTH } from '../../../../../contracts/team/models';

const MAX_DIGIT = 9;

/** Reduces input levels, each from 0 to 1, to WAVEFORM_LENGTH digits: the mean of each interval. */
export function createWaveform(levels: number[]): string {
  return Array.from({ length: WAVEFORM_LENGTH }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / WAVEFORM_LENGTH);
    const endIndex = Math.floor(((barIndex + 1) * levels.length) / WAVEFORM_LENGTH);
    const barLevels = levels.slice(startIndex, Math.max(endIndex, startIndex + 1));
    const total = barLevels.reduce((sum, level) => sum + level, 0);
    return Math.round((MAX_DIGIT * total) / Math.max(1, barLevels.length));
  }).join('');
}
