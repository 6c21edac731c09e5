import { showToast } from '../components/ToastHost';
import { useServices } from './useServices';

/** Returns a function that opens a web page and reports a failure. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { systemLinks } = useServices().platform;
  return url =>
    systemLinks.openUrl(url).catch(() => showToast(`Couldn’t open ${url}`));
}
