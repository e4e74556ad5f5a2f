import type { Term } from './Explained';

/** The terms that several features show. A term of one feature is declared in that feature. */
export const TERMS = {
  ftp: {
    name: 'Functional threshold power (FTP)',
    explanation:
      'The highest power you can hold for about an hour; your power zones and training load are scaled to it.',
  },
  maxHr: {
    name: 'Max heart rate',
    explanation: 'The fastest your heart beats in an all-out effort.',
  },
  restingHr: {
    name: 'Resting heart rate',
    explanation:
      'Your heart rate when fully at rest; it tends to fall as you get fitter and rise when you are tired or ill.',
  },
  lthr: {
    name: 'Threshold heart rate (LTHR)',
    explanation:
      'The heart rate you can hold for about an hour, close to your average over the last 20 minutes of a hard 30-minute effort.',
  },
  np: {
    name: 'Normalized power (NP)',
    explanation:
      'The steady power that would have tired you as much as this ride did with its surges and rests.',
  },
  intensityFactor: {
    name: 'Intensity factor (IF)',
    explanation: 'Normalized power divided by your FTP: 0.65 is easy and 1.0 is an all-out hour.',
  },
  tss: {
    name: 'Training stress score (TSS)',
    explanation:
      'One number for how long and how hard you rode, where an hour at your FTP scores 100.',
  },
  trimp: {
    name: 'Training impulse (TRIMP)',
    explanation:
      'Training load measured from heart rate, in which hard minutes count far more than easy ones.',
  },
  ctl: {
    name: 'Fitness (CTL)',
    explanation: 'Your average daily training load over about the last six weeks.',
  },
  atl: {
    name: 'Fatigue (ATL)',
    explanation: 'Your average daily training load over about the last week.',
  },
  tsb: {
    name: 'Form (TSB)',
    explanation:
      'Fitness minus fatigue: above zero you are fresh, and well below zero you are tired.',
  },
  hrv: {
    name: 'Heart rate variability (HRV)',
    explanation:
      'How much the time between heartbeats varies; a value above your own normal usually means you are well recovered.',
  },
  wattsPerKg: {
    name: 'Watts per kilogram',
    explanation: 'Power divided by body weight, which decides how fast you climb.',
  },
  oneRepMax: {
    name: 'Estimated one-rep max (1RM)',
    explanation:
      'The most you could probably lift once, estimated from the weight and reps of a set.',
  },
} as const satisfies Record<string, Term>;
