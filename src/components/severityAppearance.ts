import { getSeverityLabel } from '../domain/diary/severity';
import type { Tone } from '../theme/palette';

/** A null `severity` is a missing Skin Check. */
export function getSeverityTone(severity: number | null): Tone {
  if (severity === null) {
    return 'neutral';
  }
  if (severity <= 1) {
    return 'friendly';
  }
  return severity <= 3 ? 'caution' : 'trigger';
}

export function formatSeverity(severity: number): string {
  return `${severity} · ${getSeverityLabel(severity)}`;
}
