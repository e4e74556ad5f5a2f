export const FUELLING_WINDOW_DAY_COUNT = 14;
export const MAX_WEEKLY_LOSS_FRACTION = 0.01;
/** About seven hours of endurance riding. */
export const HIGH_WEEKLY_LOAD = 350;

export function needsFuellingNotice(fractionPerWeek: number, weeklyLoad: number): boolean {
  return fractionPerWeek < -MAX_WEEKLY_LOSS_FRACTION && weeklyLoad >= HIGH_WEEKLY_LOAD;
}
