import type { ValueRange } from '@cycling/core/limits';
import {
  BASELINE_DAY_COUNT,
  calculateBaseline,
  calculateScoreRange,
  type Vital,
} from '@cycling/core/recovery/baseline';
import type { Term } from '../../ui/Explained';
import { TERMS } from '../../ui/glossary';
import type { ColorName } from '../../ui/theme';
import type { RecoveryDay } from '../../use-cases/recovery/recoveryDays';

const SCORES = ['readiness', 'recovery', 'strain', 'stress'] as const;
export type Metric = Vital | (typeof SCORES)[number];

interface MetricStyle {
  readonly label: string;
  readonly unit: string;
  readonly fractionDigits?: number;
  readonly color: ColorName;
  readonly explanation: string;
}

const TEMPERATURE: MetricStyle = {
  label: 'Wrist temperature',
  unit: '°C',
  fractionDigits: 1,
  color: 'orange',
  explanation:
    'Your skin temperature during sleep; illness, alcohol, a warm room and the menstrual cycle can all raise it.',
};

export const METRICS: Record<Metric, MetricStyle> = {
  readiness: {
    label: 'Readiness',
    unit: '',
    color: 'green',
    explanation:
      'How much training you can take today, from 0 to 100: your recovery, less a penalty when fatigue has built up.',
  },
  recovery: {
    label: 'Recovery',
    unit: '',
    color: 'green',
    explanation:
      'How well your body recovered overnight, from 0 to 100, judged by HRV, resting heart rate and sleep.',
  },
  strain: {
    label: 'Strain',
    unit: '',
    color: 'orange',
    explanation: "How much the day's rides and strength work took out of you, from 0 to 100.",
  },
  stress: {
    label: 'Stress',
    unit: '',
    color: 'violet',
    explanation:
      'How your heart rate outside sleep and exercise ranks among your last 30 days, from 0 (calmest) to 100.',
  },
  sleepMin: {
    label: 'Sleep',
    unit: 'h',
    fractionDigits: 1,
    color: 'blue',
    explanation: 'The time that you were asleep in the night, without naps or time awake in bed.',
  },
  hrvMs: { label: 'HRV', unit: 'ms', color: 'green', explanation: TERMS.hrv.explanation },
  restingHr: {
    label: 'Resting heart rate',
    unit: 'bpm',
    color: 'red',
    explanation: TERMS.restingHr.explanation,
  },
  sleepingHr: {
    label: 'Sleeping heart rate',
    unit: 'bpm',
    color: 'red',
    explanation:
      'Your average heart rate through the night; late training, a late meal or alcohol raise it.',
  },
  awakeHr: {
    label: 'Daytime heart rate',
    unit: 'bpm',
    color: 'red',
    explanation: 'Your average heart rate while awake and not exercising.',
  },
  respiratoryRate: {
    label: 'Breathing rate',
    unit: '/min',
    fractionDigits: 1,
    color: 'blue',
    explanation:
      'Your breaths per minute during sleep; it is normally very steady, so a rise can be an early sign of illness.',
  },
  spo2Percent: {
    label: 'Blood oxygen',
    unit: '%',
    color: 'blue',
    explanation:
      'The share of your red blood cells that carried oxygen during sleep (SpO2); it falls at altitude.',
  },
  temperatureC: TEMPERATURE,
  temperatureDeltaC: { ...TEMPERATURE, label: 'Wrist temperature change' },
};

export function getTerm(metric: Metric): Term {
  return { name: METRICS[metric].label, explanation: METRICS[metric].explanation };
}

export function isVital(name: string): name is Vital {
  return Object.keys(METRICS).includes(name) && !SCORES.some((score) => score === name);
}

export function getMetricValue(metric: Metric, day: RecoveryDay): number | null {
  return metric === 'recovery' ? day.recovery.score : day[metric];
}

/** The normal range on the last of `days`. That of strain covers training days only. */
export function getNormalRange(metric: Metric, days: readonly RecoveryDay[]): ValueRange | null {
  const lastDay = days.at(-1)!;
  if (isVital(metric))
    return calculateBaseline(metric, lastDay, lastDay.previousDays)?.normalRange ?? null;
  const scores = days.slice(-1 - BASELINE_DAY_COUNT, -1).map((day) => getMetricValue(metric, day));
  return calculateScoreRange(metric === 'strain' ? scores.filter(Boolean) : scores);
}
