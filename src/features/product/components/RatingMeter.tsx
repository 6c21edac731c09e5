import type { ReactElement } from 'react';
import type { Flag } from '../../../domain/scoring/types';
import { getPointsTone } from '../flagPresentation';
import { LevelMeter } from './LevelMeter';

const MAX_COMEDOGENIC_RATING = 5;

/** Renders nothing for a flag without a comedogenic rating. */
export function RatingMeter({ flag }: { flag: Flag }): ReactElement | null {
  const rating = flag.comedogenicRating;
  return rating === null ? null : (
    <LevelMeter
      level={rating}
      maxLevel={MAX_COMEDOGENIC_RATING}
      tone={getPointsTone(flag.fullPoints)}
      label={`${rating}/${MAX_COMEDOGENIC_RATING}`}
    />
  );
}
