/** A recreational rider's FTP, for one who has not entered theirs. */
const DEFAULT_FTP_W_PER_KG = 2.5;

export interface RideEnergyInput {
  readonly workKj: number | null;
  readonly load: number | null;
  readonly movingSec: number;
  readonly ftpW: number | null;
}

/**
 * Muscle turns about 24 % of its fuel into work, so each kJ at the pedals costs 1 kcal. Without power,
 * the work is that of a steady ride with the same load. Null for a ride without a load.
 */
export function estimateRideEnergyKcal(
  ride: RideEnergyInput,
  weightKg: number | null,
): number | null {
  const { workKj, load, movingSec } = ride;
  if (workKj !== null) return workKj;
  const ftpW = ride.ftpW ?? (weightKg && weightKg * DEFAULT_FTP_W_PER_KG);
  if (!load || !ftpW) return null;
  const intensityFactor = Math.sqrt((load / 100) * (3600 / movingSec));
  return (intensityFactor * ftpW * movingSec) / 1000;
}
