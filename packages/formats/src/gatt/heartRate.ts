import {
  decodeFields,
  encodeFields,
  encodeInteger,
  type Field,
  hasFlag,
  readUnsigned,
} from './fields';

interface HeartRateMeasurement {
  readonly heartRateBpm: number;
  /** Null where the sensor cannot detect skin contact. */
  readonly contactDetected: boolean | null;
  readonly energyKj?: number;
  /** In 1/1024 s, oldest first. */
  readonly rrIntervalTicks?: readonly number[];
}

const UINT16_BIT = 0;
const CONTACT_DETECTED_BIT = 1;
const CONTACT_SUPPORTED_BIT = 2;
const RR_INTERVALS_BIT = 4;

function getFields(isUint16: boolean): Field<'heartRateBpm' | 'energyKj'>[] {
  return [
    { name: 'heartRateBpm', byteCount: isUint16 ? 2 : 1 },
    { name: 'energyKj', byteCount: 2, flagBit: 3 },
  ];
}

export function decodeHeartRateMeasurement(bytes: Uint8Array): HeartRateMeasurement {
  const flags = readUnsigned(bytes, 0, 1);
  const { values, endOffset } = decodeFields(getFields(hasFlag(flags, UINT16_BIT)), bytes, {
    flags,
    offset: 1,
  });
  const intervalCount = Math.floor((bytes.length - endOffset) / 2);
  return {
    ...values,
    heartRateBpm: values.heartRateBpm!,
    contactDetected: hasFlag(flags, CONTACT_SUPPORTED_BIT)
      ? hasFlag(flags, CONTACT_DETECTED_BIT)
      : null,
    ...(hasFlag(flags, RR_INTERVALS_BIT) && {
      rrIntervalTicks: Array.from({ length: intervalCount }, (_, index) =>
        readUnsigned(bytes, endOffset + 2 * index, 2),
      ),
    }),
  };
}

export function encodeHeartRateMeasurement(measurement: HeartRateMeasurement): Uint8Array {
  const { heartRateBpm, contactDetected, rrIntervalTicks = [] } = measurement;
  const isUint16 = heartRateBpm > 0xff;
  const { flags, payload } = encodeFields(getFields(isUint16), measurement);
  return Uint8Array.from([
    flags |
      (Number(isUint16) << UINT16_BIT) |
      (Number(contactDetected) << CONTACT_DETECTED_BIT) |
      (Number(contactDetected !== null) << CONTACT_SUPPORTED_BIT) |
      (Number(rrIntervalTicks.length > 0) << RR_INTERVALS_BIT),
    ...payload,
    ...rrIntervalTicks.flatMap((ticks) => encodeInteger(ticks, 2)),
  ]);
}
