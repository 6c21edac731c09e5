import { ApiError } from '../../api/ApiError';
import type { ScanFailure } from './scanMachine';

const REFUSAL_STATUSES = [400, 413, 415, 422];

export function classifyScanError(error: unknown): ScanFailure {
  if (!(error instanceof ApiError)) {
    return 'refused';
  }
  if (error.kind === 'timeout') {
    return 'slow';
  }
  if (error.kind === 'unreachable') {
    return 'offline';
  }
  if (error.code === 'blurred') {
    return 'blurred';
  }
  if (error.code === 'too_dark') {
    return 'tooDark';
  }
  // Any other status, such as 429 or 503, can succeed on a retry.
  return REFUSAL_STATUSES.includes(error.status ?? 0) ? 'refused' : 'busy';
}
