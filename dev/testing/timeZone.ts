import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env, on which setting TZ has no effect.
const hostEnv = runInThisContext('process').env;
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Zones with extreme or fractional offsets, or daylight saving at midnight. */
export const TEST_TIME_ZONES = [
  'America/New_York',
  'America/Nuuk',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/Paris',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Sets the device's time zone until the end of the test. */
export function setTimeZone(timeZone: string): void {
  hostEnv.TZ = timeZone;
}

afterEach(() => setTimeZone(originalTimeZone));
