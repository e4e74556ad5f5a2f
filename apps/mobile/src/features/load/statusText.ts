import {
  BASELINE_DAY_COUNT,
  type StatusAssessment,
  type TrainingStatus,
} from '@cycling/core/load/trainingStatus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mountain from 'lucide-react-native/icons/mountain';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatCount, formatNumber, formatPercent, formatSigned } from '../../ui/format/numbers';
import type { IconSource } from '../../ui/Icon';
import type { Tone } from '../../ui/theme';

export const STATUS_BADGES: Record<
  TrainingStatus,
  { label: string; tone: Tone | 'neutral'; icon: IconSource }
> = {
  baseline: { label: 'Building baseline', tone: 'neutral', icon: Hourglass },
  overreaching: { label: 'Overreaching', tone: 'danger', icon: TriangleAlert },
  detraining: { label: 'Detraining', tone: 'warning', icon: TrendingDown },
  peaking: { label: 'Peaking', tone: 'info', icon: Mountain },
  productive: { label: 'Productive', tone: 'positive', icon: TrendingUp },
};

export function formatStatusReason(assessment: StatusAssessment): string {
  const { status, today, earlierCtl, maxCtl, historyDayCount } = assessment;
  const [fitness, fatigue] = [formatNumber(today.ctl), formatNumber(today.atl)];
  switch (status) {
    case 'baseline':
      return `A status needs ${BASELINE_DAY_COUNT} days of history, and you have ${formatCount(historyDayCount, 'day')}. Import earlier rides or enter your usual weekly hours to get one now.`;
    case 'overreaching':
      return `Your fatigue of ${fatigue} is more than one and a half times your fitness of ${fitness}. A few easy days will let you absorb it.`;
    case 'detraining':
      return earlierCtl < 1
        ? 'You have had almost no training load for months.'
        : `Your fitness has fallen ${formatPercent(1 - today.ctl / earlierCtl)} within four weeks, from ${formatNumber(earlierCtl)} to ${fitness}.`;
    case 'peaking':
      return `You are fresh, with a form of ${formatSigned(today.tsb)}, and still at ${formatPercent(today.ctl / maxCtl)} of your best fitness in 90 days.`;
    case 'productive':
      return `Your fatigue is in proportion, and your fitness is ${today.ctl - earlierCtl >= 1 ? `up ${formatNumber(today.ctl - earlierCtl)} within four weeks` : 'holding'}.`;
  }
}
