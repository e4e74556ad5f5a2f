export const RIDE = {
  status: 'recording',
  atMs: 5_000_000,
  movingSec: 3725,
  distanceM: 32_186.88,
  hr: 152,
  powerW: 210.4,
  units: { distanceUnit: 'mi', weightUnit: 'kg' },
};

export const SNAPSHOT = {
  days: [
    { startAtMs: 1000, form: 5, weekLoad: 320, readiness: 82 },
    { startAtMs: 2000, form: 9, weekLoad: 0, readiness: null },
  ],
  expiresAtMs: 3000,
};
