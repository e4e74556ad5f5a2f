import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useSession } from '../../context/runtimeContext';
import { SYSTEM_SETTING_QUERY_OPTIONS } from '../../context/systemSettingQuery';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Banner } from '../../ui/Banner';
import {
  loadReminderPermission,
  requestReminderPermission,
} from '../../use-cases/medication/reminderSettings';

export function ReminderStatus(): ReactNode {
  const { reminderScheduler } = useSession().services;
  const { data: permission, refetch } = useRiderQuery(
    loadReminderPermission,
    [],
    SYSTEM_SETTING_QUERY_OPTIONS,
  );
  const request = useRiderMutation(requestReminderPermission, () => void refetch());
  if (!permission) return null;
  if (!reminderScheduler)
    return (
      <Banner
        icon={BellOff}
        message="This device cannot show reminders. A scheduled dose still appears on Today."
      />
    );
  if (permission === 'undetermined') {
    return (
      <Banner
        icon={Bell}
        message="Allow notifications to be reminded. They never name your medication."
        action={{ label: 'Allow', onPress: request.run }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        message="Reminders are off because notifications are blocked."
        action={
          Platform.OS === 'web' ? undefined : { label: 'Settings', onPress: Linking.openSettings }
        }
      />
    );
  }
  const { deliversWhenClosed, openExactAlarmSettings } = reminderScheduler;
  if (openExactAlarmSettings) {
    return (
      <Banner
        icon={Bell}
        message="Reminders are on. Android may delay them unless you allow alarms for this app."
        action={{ label: 'Settings', onPress: openExactAlarmSettings }}
      />
    );
  }
  return (
    <Banner
      icon={Bell}
      message={
        deliversWhenClosed
          ? 'Reminders are on. They never name your medication.'
          : 'Reminders are on. In a browser they appear only while this app is open.'
      }
    />
  );
}
