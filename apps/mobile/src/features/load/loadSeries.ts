export const LOAD_SERIES = [
  { key: 'ctl', name: 'Fitness', color: 'blue', type: 'area' },
  { key: 'atl', name: 'Fatigue', color: 'orange', type: 'line' },
  { key: 'tsb', name: 'Form', color: 'green', type: 'line' },
] as const;
