interface SeverityLevel {
  label: string;
  description: string;
}

/** Indexed by severity, from 0 to MAX_SEVERITY. */
export const SEVERITY_LEVELS: readonly SeverityLevel[] = [
  { label: 'Clear', description: 'No active spots' },
  { label: 'Almost clear', description: 'One or two small spots or bumps' },
  { label: 'Mild', description: 'A few spots, with little redness' },
  { label: 'Moderate', description: 'Several spots, some red or tender' },
  { label: 'Flaring', description: 'Many inflamed spots, or a deep one' },
  { label: 'Severe', description: 'Widespread, deep or painful spots' },
];

export const STRESS_TAG = 'Stress';
export const POOR_SLEEP_TAG = 'Poor sleep';

/** Stored in SkinCheck.tags as written here, beside the user's own tags. */
export const PRESET_TAGS: readonly string[] = [
  STRESS_TAG,
  POOR_SLEEP_TAG,
  'Workout',
  'Make-up',
  'Shaving',
  'Travel',
  'Unwell',
];

function getSeverityLevel(severity: number): SeverityLevel {
  const level = SEVERITY_LEVELS[severity];
  if (!level) {
    throw new RangeError(
      `severity must be an integer from 0 to 5; received ${severity}`,
    );
  }
  return level;
}

export function getSeverityLabel(severity: number): string {
  return getSeverityLevel(severity).label;
}

export function getSeverityDescription(severity: number): string {
  return getSeverityLevel(severity).description;
}
