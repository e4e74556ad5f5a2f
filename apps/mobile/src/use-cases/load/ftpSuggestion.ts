import { FTP_RANGE_W, isInRange } from '@cycling/core/limits';
import { estimateFtpW } from '@cycling/core/load/estimates';
import { resolveThresholds } from '@cycling/core/rider/thresholds';
import { getTrailingRange, type LocalDate } from '@cycling/core/time/localDate';
import { getRider } from '../../storage/account/profileRepository';
import { readSetting, type Setting, writeSetting } from '../../storage/account/settingRepository';
import { listPowerCurve, type RideEffort } from '../../storage/rides/bestEffortRepository';
import { saveThreshold } from '../account/profile';
import { getToday, type RiderContext } from '../riderContext';

const EVIDENCE_DAY_COUNT = 42;
/** A smaller rise is within the error of a power meter. */
const MIN_RISE_PERCENT = 2;

/** Hides the estimates up to `ftpW` from the rides through `localDate`. */
const DISMISSED_SUGGESTION: Setting<{ ftpW: number; localDate: LocalDate } | null> = {
  key: 'dismissedFtpSuggestion',
  defaultValue: null,
};

interface FtpSuggestion extends RideEffort {
  readonly ftpW: number;
}

export async function loadFtpSuggestion(context: RiderContext): Promise<FtpSuggestion | null> {
  const { store } = context;
  const today = getToday(context);
  const currentFtpW = resolveThresholds(await getRider(store), today).ftpW ?? 0;
  const dismissedSuggestion = await readSetting(store, DISMISSED_SUGGESTION);
  const [suggestion] = (await listPowerCurve(store, getTrailingRange(today, EVIDENCE_DAY_COUNT)))
    .map((effort) => ({ ...effort, ftpW: estimateFtpW(effort) ?? 0 }))
    .filter(
      ({ ftpW }) =>
        isInRange(ftpW, FTP_RANGE_W) && 100 * ftpW >= (100 + MIN_RISE_PERCENT) * currentFtpW,
    )
    .filter(
      ({ ftpW, localDate }) =>
        !dismissedSuggestion ||
        ftpW > dismissedSuggestion.ftpW ||
        localDate > dismissedSuggestion.localDate,
    )
    .sort((first, second) => second.ftpW - first.ftpW);
  return suggestion ?? null;
}

export function acceptFtpSuggestion(context: RiderContext, ftpW: number): Promise<void> {
  return saveThreshold(context, {
    kind: 'ftpW',
    value: ftpW,
    effectiveDate: getToday(context),
    source: 'ride',
  });
}

export function dismissFtpSuggestion(context: RiderContext, ftpW: number): Promise<void> {
  return writeSetting(context.store, DISMISSED_SUGGESTION, { ftpW, localDate: getToday(context) });
}
