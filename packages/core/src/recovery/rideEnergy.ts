/** A recreational rider's FTP, for one who has not entered theirs. */
const DEFAULT_FTP_W_PER_KG = 2.5;

export interface RideEnergyInput {
  readonly workKj: number | null;
  readonly avgPowerW: number | null;
  readonly tss: number | null;
  readonly load: number | null;
  readonly movingSec: number;
  readonly ftpW: number | null;
}

/**
 * Muscle turns about 24 % of its fuel into work, so each kJ at the pedals costs 1 kcal. For the seconds
 * without power, the work is that of a steady ride with their load. Null without work and load.
 */
export function estimateRideEnergyKcal(
  ride: RideEnergyInput,
  weightKg: number | null,
): number | null {
  const { workKj, avgPowerW, tss, load, movingSec } = ride;
  const ftpW = ride.ftpW ?? (weightKg && weightKg * DEFAULT_FTP_W_PER_KG);
  const powerSec = workKj && avgPowerW ? Math.round((1000 * workKj) / avgPowerW) : 0;
  const remainingSec = movingSec - powerSec;
  if (!load || !ftpW || remainingSec <= 0) return workKj;
  const loadPerSec = tss === null ? load / movingSec : Math.max(0, load - tss) / remainingSec;
  const intensityFactor = Math.sqrt((loadPerSec * 3600) / 100);
  return (workKj ?? 0) + (intensityFactor * ftpW * remainingSec) / 1000;
}
