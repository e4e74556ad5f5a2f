import {
  convertFromKg,
  convertToKg,
  METERS_PER_DISTANCE_UNIT,
  METERS_PER_FOOT,
  type Units,
} from '@cycling/core/units';
import {
  formatNumber,
  formatQuantity,
  formatTrimmed,
  type OptionalNumber,
  type Quantity,
} from './numbers';

/** Converts and formats one kind of stored SI value in the rider's unit. */
export interface UnitFormatter {
  readonly unit: string;
  fromSi(siValue: number): number;
  toSi(displayValue: number): number;
  getQuantity(siValue: OptionalNumber, fractionDigits?: number): Quantity;
  /** The value followed by its unit. */
  format(siValue: OptionalNumber, fractionDigits?: number): string;
}

export type UnitFormatters = Record<'distance' | 'speed' | 'elevation' | 'weight', UnitFormatter>;

function createUnitFormatter(
  unit: string,
  unitsPerSi: number,
  defaultDigits: number,
  formatValue = formatNumber,
): UnitFormatter {
  const getQuantity: UnitFormatter['getQuantity'] = (siValue, fractionDigits = defaultDigits) => ({
    value: formatValue((siValue ?? NaN) * unitsPerSi, fractionDigits),
    unit,
  });
  return {
    unit,
    fromSi: (siValue) => siValue * unitsPerSi,
    toSi: (displayValue) => displayValue / unitsPerSi,
    getQuantity,
    format: (siValue, fractionDigits) => formatQuantity(getQuantity(siValue, fractionDigits)),
  };
}

export function createUnitFormatters({ distanceUnit, weightUnit }: Units): UnitFormatters {
  const isMetric = distanceUnit === 'km';
  const unitLengthM = METERS_PER_DISTANCE_UNIT[distanceUnit];
  return {
    distance: createUnitFormatter(distanceUnit, 1 / unitLengthM, 1),
    speed: createUnitFormatter(isMetric ? 'km/h' : 'mph', 3600 / unitLengthM, 1),
    elevation: createUnitFormatter(isMetric ? 'm' : 'ft', isMetric ? 1 : 1 / METERS_PER_FOOT, 0),
    weight: {
      ...createUnitFormatter(weightUnit, convertFromKg(1, weightUnit), 1, (value, digits = 1) =>
        formatTrimmed(value, digits),
      ),
      // Importers use convertToKg too, so a typed weight and an imported one are the same number.
      toSi: (weight) => convertToKg(weight, weightUnit),
    },
  };
}
