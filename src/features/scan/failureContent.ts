import type { LucideIcon } from 'lucide-react-native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Focus from 'lucide-react-native/icons/focus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import Moon from 'lucide-react-native/icons/moon';
import ScanText from 'lucide-react-native/icons/scan-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ScanFailure } from './scanMachine';

interface FailureContent {
  icon: LucideIcon;
  title: string;
  message: string;
  /** `resend` repeats the request; `retake` and `reselect` need a new photo. */
  recovery: 'resend' | 'retake' | 'reselect';
}

export const failureContent: Record<ScanFailure, FailureContent> = {
  unreadable: {
    icon: ScanText,
    title: "Couldn't read the label.",
    message: 'Retake closer or type ingredients',
    recovery: 'retake',
  },
  blurred: {
    icon: Focus,
    title: 'That photo is blurred',
    message: 'Tap the label to focus, then hold still.',
    recovery: 'retake',
  },
  tooDark: {
    icon: Moon,
    title: 'That photo is too dark',
    message: 'Move to brighter light or use the torch.',
    recovery: 'retake',
  },
  offline: {
    icon: WifiOff,
    title: 'No connection',
    message: 'We’ve kept your scan. Try again when you’re back online.',
    recovery: 'resend',
  },
  slow: {
    icon: Hourglass,
    title: 'That took too long',
    message: 'We’ve kept your scan, so you can try again.',
    recovery: 'resend',
  },
  busy: {
    icon: CloudAlert,
    title: 'A problem on our side',
    message: 'We’ve kept your scan. Try again in a moment.',
    recovery: 'resend',
  },
  refused: {
    icon: ImageOff,
    title: 'That scan didn’t work',
    message: 'Scan it again or type the ingredients.',
    recovery: 'retake',
  },
  captureFailed: {
    icon: CameraOff,
    title: 'Couldn’t take the photo',
    message: 'The camera didn’t respond. Give it another go.',
    recovery: 'retake',
  },
  importFailed: {
    icon: ImageOff,
    title: 'Couldn’t open that photo',
    message: 'Choose a different one or type the ingredients.',
    recovery: 'reselect',
  },
};
