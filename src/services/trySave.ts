import { showToast } from '../components/ToastHost';

/**
 * Runs a write to the stores and tells the user when it fails. Returns false on
 * failure, so that the caller can keep the draft on screen.
 */
export function trySave(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    showToast('Couldn’t save. Free up some space on your phone and try again.');
    return false;
  }
}
