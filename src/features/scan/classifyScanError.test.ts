import { ApiError } from '../../api/ApiError';
import { classifyScanError } from './classifyScanError';

describe('classifyScanError', () => {
  test.each([
    ['unreachable', null, null, 'offline'],
    ['timeout', null, null, 'slow'],
    ['status', 422, 'blurred', 'blurred'],
    ['status', 422, 'too_dark', 'tooDark'],
    ['status', 400, 'invalid_photo', 'refused'],
    ['status', 413, null, 'refused'],
    ['status', 429, 'throttled', 'busy'],
    ['status', 502, null, 'busy'],
  ] as const)(
    'maps kind=%s, status=%s, code=%s to %s',
    (kind, status, code, expected) => {
      expect(classifyScanError(new ApiError(kind, status, code))).toBe(
        expected,
      );
    },
  );
});
