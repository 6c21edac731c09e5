import type { ProductCategory } from '../scoring/types';
import type { LogEntry } from './diary';
import { getTimestampTime } from './timestamp';

export type EntryKind = LogEntry['kind'];

export function getEntryKind(category: ProductCategory): EntryKind {
  return category === 'skincare' ? 'applied' : 'ate';
}

function getMinuteOfDay(entry: LogEntry): number {
  const time = getTimestampTime(entry.at);
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Orders by the local time of day, then by the order of logging. */
export function sortEntries(entries: readonly LogEntry[]): LogEntry[] {
  return [...entries].sort(
    (first, second) => getMinuteOfDay(first) - getMinuteOfDay(second),
  );
}

export function selectEntries(
  entries: readonly LogEntry[],
  kind: EntryKind,
): LogEntry[] {
  return sortEntries(entries.filter(entry => entry.kind === kind));
}

/** Leaves out unrated entries, and returns null when no entry is rated. */
export function calculateAverageScore(
  entries: readonly LogEntry[],
): number | null {
  const scores = entries.flatMap(entry => entry.scoreAtLog ?? []);
  return scores.length === 0
    ? null
    : scores.reduce((sum, score) => sum + score) / scores.length;
}

/**
 * Returns the skincare in `previousEntries` that `currentEntries` lacks. A
 * product applied twice and so far logged once yields its later entry.
 */
export function findUnrepeatedSkincare(
  previousEntries: readonly LogEntry[],
  currentEntries: readonly LogEntry[],
): LogEntry[] {
  const remainingEntries = selectEntries(previousEntries, 'applied');
  for (const { productId } of currentEntries) {
    const index = remainingEntries.findIndex(
      entry => entry.productId === productId,
    );
    if (index >= 0) {
      remainingEntries.splice(index, 1);
    }
  }
  return remainingEntries;
}

/**
 * Returns the distinct product ids of `entries`, most frequent first. Ties keep
 * the order of `entries`.
 */
export function rankProductIds(entries: readonly LogEntry[]): string[] {
  const entryCounts = new Map<string, number>();
  for (const { productId } of entries) {
    entryCounts.set(productId, (entryCounts.get(productId) ?? 0) + 1);
  }
  return [...entryCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([productId]) => productId);
}
