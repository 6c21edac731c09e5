import { z } from 'zod/v3';
import type { SkinCheck } from './diary';

export const MAX_TAG_LENGTH = 24;
const MAX_CYCLE_DAY = 180;

/** How many days back a recorded cycle day still predicts the current one. */
export const CYCLE_LOOKBACK_DAY_COUNT = 45;

export const cycleDayTextSchema = z
  .string()
  .trim()
  .refine(
    text =>
      /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_CYCLE_DAY,
    `Enter a day from 1 to ${MAX_CYCLE_DAY}`,
  )
  .transform(Number);

export function isSkinCheckEmpty(skinCheck: SkinCheck): boolean {
  return (
    skinCheck.severity === null &&
    skinCheck.cycleDay === null &&
    skinCheck.tags.length === 0 &&
    skinCheck.note === ''
  );
}

export function toggleTag(tags: readonly string[], tag: string): string[] {
  return tags.includes(tag)
    ? tags.filter(otherTag => otherTag !== tag)
    : [...tags, tag];
}

/**
 * Adds typed `text` to `tags`. It takes the spelling of a tag in `knownTags`
 * that differs only in case, so that Insights counts the two as one.
 */
export function addTypedTag(
  tags: readonly string[],
  text: string,
  knownTags: readonly string[],
): string[] {
  const typedTag = text.trim().replace(/\s+/g, ' ');
  const tag =
    [...tags, ...knownTags].find(
      knownTag => knownTag.toLowerCase() === typedTag.toLowerCase(),
    ) ?? typedTag;
  return tag === '' || tags.includes(tag) ? [...tags] : [...tags, tag];
}

/**
 * Counts on from the latest recorded cycle day. `previousSkinChecks` holds one
 * item per day, starting with the day before.
 */
export function suggestCycleDay(
  previousSkinChecks: readonly SkinCheck[],
): number | null {
  for (const [index, { cycleDay }] of previousSkinChecks.entries()) {
    if (cycleDay !== null) {
      return Math.min(cycleDay + index + 1, MAX_CYCLE_DAY);
    }
  }
  return null;
}

export function stepCycleDay(cycleDay: number, direction: 1 | -1): number {
  return Math.min(Math.max(Math.round(cycleDay) + direction, 1), MAX_CYCLE_DAY);
}
