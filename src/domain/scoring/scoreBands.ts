import type { ScoreBand } from './types';

const MIN_FRIENDLY_SCORE = 80;
const MIN_CAUTION_SCORE = 50;

export function getScoreBand(score: number): Exclude<ScoreBand, 'unrated'> {
  if (score >= MIN_FRIENDLY_SCORE) {
    return 'friendly';
  }
  return score >= MIN_CAUTION_SCORE ? 'caution' : 'trigger';
}
