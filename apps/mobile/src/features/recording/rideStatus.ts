import type { RecorderState } from '../../use-cases/recording/recorder';

export const STATUS_LABELS: Record<RecorderState['status'], string> = {
  idle: 'No ride',
  recording: 'Recording',
  autoPaused: 'Auto-paused',
  paused: 'Paused',
  interrupted: 'Recovered',
  finishing: 'Finishing',
};
