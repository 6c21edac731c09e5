import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ActionRow } from '../../../components/ActionRow';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/useTheme';
import { useReminder } from '../hooks/useReminder';

const DEFAULT_REMINDER_TIME = '21:00';

export function ReminderSection(): ReactElement {
  const { colors } = useTheme();
  const { TimePicker, systemLinks } = useServices().platform;
  const { time, isPermissionDenied, setTime } = useReminder();
  return (
    <>
      <SectionHeader title="Reminder" />
      <RowGroup>
        <ActionRow
          icon={Bell}
          title="Daily Skin Check"
          trailing={
            <Switch
              aria-label="Daily Skin Check reminder"
              value={time !== null}
              onValueChange={isOn =>
                setTime(isOn ? DEFAULT_REMINDER_TIME : null)
              }
              trackColor={{ false: colors.neutralGraphic, true: colors.accent }}
              thumbColor={colors.controlThumb}
            />
          }
        />
        {time !== null && (
          <ActionRow
            icon={Clock}
            title="Time"
            trailing={
              <TimePicker
                accessibilityLabel="Reminder time"
                value={time}
                onChange={setTime}
              />
            }
          />
        )}
      </RowGroup>
      {isPermissionDenied && (
        <NoticeBanner
          icon={BellOff}
          message="Notifications are off for Porelight, so we can’t remind you."
          actionLabel="Open Settings"
          onPress={systemLinks.openAppSettings}
        />
      )}
    </>
  );
}
