import type { ReactElement } from 'react';
import { showToast } from '../../src/components/ToastHost';
import type { FileSharing } from '../../src/platform/fileSharing';
import type { KeyValueStorage } from '../../src/platform/storage';
import type { SystemLinks } from '../../src/platform/systemLinks';
import type { TimePickerProps } from '../../src/platform/timePicker';
import { useTheme } from '../../src/theme/useTheme';

export function createBrowserStorage(name: string): KeyValueStorage {
  const prefix = `${name}/`;
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    compact: () => {},
  };
}

/** Downloads the file in place of opening a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.click();
  },
  deleteSharedFiles: async () => {},
};

export const browserSystemLinks: SystemLinks = {
  openAppSettings: async () => showToast('A phone opens its Settings here.'),
  openSubscriptions: async () => showToast('A phone opens its app store here.'),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};

export function BrowserTimePicker({
  accessibilityLabel,
  value,
  onChange,
}: TimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const style = {
    padding: '5px 10px',
    border: 0,
    borderRadius: 999,
    fontSize: 16,
    fontWeight: 500,
    color: colors.text,
    background: colors.fill,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={value}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={style}
    />
  );
}
