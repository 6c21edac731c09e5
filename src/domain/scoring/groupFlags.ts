import { type Flag, FLAG_CATEGORIES, type FlagCategory } from './types';

export interface FlagGroup {
  category: FlagCategory;
  flags: Flag[];
  points: number;
}

/** Returns one group for every category, in descending order of points. */
export function groupFlags(allFlags: readonly Flag[]): FlagGroup[] {
  return FLAG_CATEGORIES.map(category => {
    const flags = allFlags.filter(flag => flag.category === category);
    const points = flags.reduce((total, flag) => total + flag.points, 0);
    return { category, flags, points };
  }).sort((first, second) => second.points - first.points);
}
