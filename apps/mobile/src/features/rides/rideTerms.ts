import type { Term } from '../../ui/Explained';
import { TERMS } from '../../ui/glossary';

export const RIDE_TERMS = {
  ...TERMS,
  load: {
    name: 'Training load',
    explanation:
      'What this ride adds to your fitness and fatigue, where an all-out hour scores 100, taken from power, else heart rate, else how hard it felt.',
  },
  rpe: {
    name: 'Perceived effort',
    explanation: 'How hard the whole ride felt, from 1 for very easy to 10 for all out.',
  },
  work: {
    name: 'Work',
    explanation:
      'The energy you put into the pedals; each kilojoule costs your body about one kilocalorie.',
  },
  hrRecovery: {
    name: 'Heart rate recovery',
    explanation:
      'How far your heart rate fell in the minute after you finished; a larger fall tends to mean better fitness.',
  },
} as const satisfies Record<string, Term>;
