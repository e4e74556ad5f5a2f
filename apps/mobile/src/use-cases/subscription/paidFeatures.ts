/** Every feature of the paid tier, in the order that the upgrade sheet lists them. */
export const PAID_FEATURES = {
  readiness: { name: 'Training readiness', benefit: 'Know each morning how hard you can ride.' },
  recovery: { name: 'Recovery analytics', benefit: 'See your recovery score and what moves it.' },
  trainingStatus: {
    name: 'Training status',
    benefit: 'See when you are peaking, overreaching or detraining.',
  },
  powerCurve: {
    name: 'Power curve',
    benefit: 'Compare your best efforts from 5 seconds to 2 hours.',
  },
  vo2Max: { name: 'VO2 max trend', benefit: 'Follow your estimated aerobic capacity over time.' },
  zoneComparison: {
    name: 'Zone comparisons',
    benefit: 'Set each ride beside your last 7, 30 and 90 days.',
  },
  insights: {
    name: 'Weight and dose insights',
    benefit: 'See how weight and medication line up with your training.',
  },
  intervalBuilder: {
    name: 'Interval builder',
    benefit: 'Design your own interval workouts, with ramps and repeats.',
  },
  gymBuilder: {
    name: 'Gym workout builder',
    benefit: 'Plan gym sessions with sets, rep ranges and rest.',
  },
} as const;

export type PaidFeature = keyof typeof PAID_FEATURES;
