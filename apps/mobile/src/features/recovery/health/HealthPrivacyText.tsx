import type { ReactNode } from 'react';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

const PARAGRAPHS = {
  'What the app reads, and why':
    'Sleep, HRV, heart rate, breathing rate, blood oxygen and wrist temperature give your recovery, readiness and stress. Workouts with their power and distance become rides. Weight feeds your trend, and the energy and protein of meals are set beside your riding.',
  'What it writes': 'The rides that you record, with their distance and energy.',
  'Where it is kept':
    "On this device, outside iCloud and Android backups. It is never sold or used for advertising, and sleep, vitals, weight and meals are never sent to the app's server. Health data leaves the device only in a backup, report or ride that you choose to share or upload.",
  'How to remove it':
    'Disconnect under Settings, Health data, or withdraw access in your health store. "Delete all data" in Settings erases everything that the app has read.',
};

export function HealthPrivacyText(): ReactNode {
  return Object.entries(PARAGRAPHS).map(([title, text]) => (
    <Stack key={title} gap="none">
      <Text variant="strong">{title}</Text>
      <Text color="muted">{text}</Text>
    </Stack>
  ));
}
