import { UserFacingError } from '@cycling/core/errors';

/** A little-endian integer in a packet. */
export interface Field<Name extends string> {
  readonly name: Name;
  readonly byteCount: number;
  /** The flag that announces the field. Absent: the field is mandatory. */
  readonly flagBit?: number;
  readonly stepsPerUnit?: number;
  readonly isSigned?: boolean;
  /** All ones means that the value is unavailable. */
  readonly hasUnavailableMarker?: boolean;
}

export type FieldValues<Name extends string> = Partial<Record<Name, number>>;

export function createPacketError(message: string): UserFacingError {
  return new UserFacingError(message, 'The sensor sent data that could not be read.');
}

export function hasFlag(flags: number, flagBit: number): boolean {
  return (flags & (1 << flagBit)) !== 0;
}

export function readUnsigned(bytes: Uint8Array, offset: number, byteCount: number): number {
  if (offset + byteCount > bytes.length) {
    throw createPacketError(
      `packet is truncated: expected at least ${offset + byteCount} bytes, received ${bytes.length}`,
    );
  }
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

/** Wraps a value that exceeds `byteCount`, as a sensor's counters do. */
export function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (Math.round(value) >> (8 * index)) & 0xff);
}

/** Reads the fields that `flags` announce. Absent fields occupy no bytes. */
export function decodeFields<Name extends string>(
  fields: readonly Field<Name>[],
  bytes: Uint8Array,
  { flags, offset }: { flags: number; offset: number },
): { values: FieldValues<Name>; endOffset: number } {
  const values: FieldValues<Name> = {};
  for (const field of fields) {
    const { name, byteCount, flagBit, stepsPerUnit = 1, isSigned } = field;
    if (flagBit !== undefined && !hasFlag(flags, flagBit)) continue;
    const steps = readUnsigned(bytes, offset, byteCount);
    const modulus = 256 ** byteCount;
    offset += byteCount;
    if (field.hasUnavailableMarker && steps === modulus - 1) continue;
    values[name] = (isSigned && steps >= modulus / 2 ? steps - modulus : steps) / stepsPerUnit;
  }
  return { values, endOffset: offset };
}

export function encodeFields<Name extends string>(
  fields: readonly Field<Name>[],
  values: FieldValues<NoInfer<Name>>,
): { flags: number; payload: number[] } {
  let flags = 0;
  const payload: number[] = [];
  for (const { name, byteCount, flagBit, stepsPerUnit = 1 } of fields) {
    const value = values[name];
    if (value === undefined) continue;
    if (flagBit !== undefined) flags |= 1 << flagBit;
    payload.push(...encodeInteger(value * stepsPerUnit, byteCount));
  }
  return { flags, payload };
}

/** A packet that is its flags followed by fields of fixed size. */
export interface PacketLayout<Name extends string> {
  readonly flagByteCount: number;
  /** The flags that announce their field by being clear. */
  readonly invertedFlags?: number;
  readonly fields: readonly Field<Name>[];
}

export type PacketValues<Layout extends PacketLayout<string>> = FieldValues<
  Layout['fields'][number]['name']
>;

export function decodePacket<Name extends string>(
  { flagByteCount, invertedFlags = 0, fields }: PacketLayout<Name>,
  bytes: Uint8Array,
): FieldValues<Name> {
  const flags = readUnsigned(bytes, 0, flagByteCount) ^ invertedFlags;
  return decodeFields(fields, bytes, { flags, offset: flagByteCount }).values;
}

export function encodePacket<Name extends string>(
  { flagByteCount, invertedFlags = 0, fields }: PacketLayout<Name>,
  values: FieldValues<NoInfer<Name>>,
): Uint8Array {
  const { flags, payload } = encodeFields(fields, values);
  return Uint8Array.from([...encodeInteger(flags ^ invertedFlags, flagByteCount), ...payload]);
}
