import { UserFacingError } from '@cycling/core/errors';
import { MAX_RIDE_SAMPLE_COUNT } from '@cycling/core/limits';

import { calculateCrc16 } from '../archive/crc';
import { createDataView } from '../bytes';
import { TIMESTAMP_FIELD } from './profile';

const MIN_HEADER_BYTES = 12;
const CRC_BYTES = 2;
/** ".FIT" */
const SIGNATURE = 0x2e464954;
const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_DATA_FLAG = 0x20;
/** Devices write a few other messages beside each record. */
const MAX_MESSAGE_COUNT = 10 * MAX_RIDE_SAMPLE_COUNT;

interface IntegerType {
  readonly sizeBytes: number;
  readonly isSigned: boolean;
  readonly invalidValue: number;
}

const UINT8: IntegerType = { sizeBytes: 1, isSigned: false, invalidValue: 0xff };

/** By base type number. Rides need no field of another type. */
const INTEGER_TYPES: Record<number, IntegerType> = {
  0: UINT8,
  1: { sizeBytes: 1, isSigned: true, invalidValue: 0x7f },
  2: UINT8,
  3: { sizeBytes: 2, isSigned: true, invalidValue: 0x7fff },
  4: { sizeBytes: 2, isSigned: false, invalidValue: 0xffff },
  5: { sizeBytes: 4, isSigned: true, invalidValue: 0x7fffffff },
  6: { sizeBytes: 4, isSigned: false, invalidValue: 0xffffffff },
  13: UINT8,
};

interface MessageHandler {
  /** The timestamp field is always read. */
  readonly fieldNumbers: readonly number[];
  /** Unscaled values by field number, NaN where absent. `values` is reused for the next message. */
  handleMessage(values: Float64Array): void;
}

/** By global message number. Other messages are skipped without being decoded. */
type MessageHandlers = Readonly<Record<number, MessageHandler>>;

interface Definition {
  readonly handler: MessageHandler | undefined;
  readonly fields: { fieldNumber: number; offset: number; type: IntegerType }[];
  readonly isLittleEndian: boolean;
  readonly messageBytes: number;
  /** The offset after the definition itself, beyond the input if it is cut off. */
  readonly endOffset: number;
}

export function isFit(bytes: Uint8Array): boolean {
  return (
    bytes.length >= MIN_HEADER_BYTES &&
    bytes[0]! >= MIN_HEADER_BYTES &&
    createDataView(bytes).getUint32(8) === SIGNATURE
  );
}

function readDefinition(
  bytes: Uint8Array,
  startOffset: number,
  handlers: MessageHandlers,
): Definition {
  const isLittleEndian = bytes[startOffset + 2] === 0;
  const firstByte = bytes[startOffset + 3]!;
  const secondByte = bytes[startOffset + 4]!;
  const handler =
    handlers[isLittleEndian ? firstByte | (secondByte << 8) : (firstByte << 8) | secondByte];
  const fields: Definition['fields'] = [];
  let messageBytes = 0;
  let offset = startOffset + 6;
  for (let count = bytes[startOffset + 5]!; count > 0; count--, offset += 3) {
    const fieldNumber = bytes[offset]!;
    const sizeBytes = bytes[offset + 1]!;
    const type = INTEGER_TYPES[bytes[offset + 2]! & 0x1f];
    const isRequested =
      fieldNumber === TIMESTAMP_FIELD || handler?.fieldNumbers.includes(fieldNumber);
    if (isRequested && type && type.sizeBytes === sizeBytes) {
      fields.push({ fieldNumber, offset: messageBytes, type });
    }
    messageBytes += sizeBytes;
  }
  if (bytes[startOffset]! & DEVELOPER_DATA_FLAG) {
    for (let count = bytes[offset++]!; count > 0; count--, offset += 3)
      messageBytes += bytes[offset + 1]!;
  }
  return { handler, fields, isLittleEndian, messageBytes, endOffset: offset };
}

function readFields(
  view: DataView,
  messageOffset: number,
  definition: Definition,
  values: Float64Array,
): void {
  const { fields, isLittleEndian } = definition;
  for (let index = 0; index < fields.length; index++) {
    const { fieldNumber, offset, type } = fields[index]!;
    const { sizeBytes, invalidValue } = type;
    let value: number;
    if (sizeBytes === 1) value = view.getUint8(messageOffset + offset);
    else if (sizeBytes === 2) value = view.getUint16(messageOffset + offset, isLittleEndian);
    else value = view.getUint32(messageOffset + offset, isLittleEndian);
    if (value === invalidValue) continue;
    values[fieldNumber] =
      type.isSigned && value > invalidValue ? value - 2 * (invalidValue + 1) : value;
  }
}

/** `truncated` data ends inside a message. */
function scanData(
  data: Uint8Array,
  handlers: MessageHandlers,
): 'complete' | 'truncated' | 'malformed' {
  const view = createDataView(data);
  const definitions: (Definition | undefined)[] = [];
  const values = new Float64Array(256);
  let messageCount = 0;
  let timestamp = NaN;
  let offset = 0;
  while (offset < data.length) {
    if (++messageCount > MAX_MESSAGE_COUNT) {
      throw new UserFacingError(
        `messageCount must be at most ${MAX_MESSAGE_COUNT}`,
        'The FIT file holds more data than any ride can.',
      );
    }
    const header = data[offset]!;
    const isCompressed = header >= COMPRESSED_TIMESTAMP_FLAG;
    if (!isCompressed && header & DEFINITION_FLAG) {
      const definition = readDefinition(data, offset, handlers);
      definitions[header & 0x0f] = definition;
      offset = definition.endOffset;
      continue;
    }
    const definition = definitions[isCompressed ? (header >> 5) & 0x03 : header & 0x0f];
    if (!definition) return 'malformed';
    if (offset + 1 + definition.messageBytes > data.length) return 'truncated';
    if (definition.handler) values.fill(NaN);
    else values[TIMESTAMP_FIELD] = NaN;
    // A compressed header holds the low 5 bits of the timestamp, which roll over every 32 s.
    if (isCompressed) values[TIMESTAMP_FIELD] = timestamp + ((header - timestamp) & 0x1f);
    readFields(view, offset + 1, definition, values);
    timestamp = values[TIMESTAMP_FIELD] || timestamp;
    definition.handler?.handleMessage(values);
    offset += 1 + definition.messageBytes;
  }
  return offset === data.length ? 'complete' : 'truncated';
}

/** Some writers leave the CRC at 0, or omit the header from it. */
function isCrcValid(file: Uint8Array, headerBytes: number, dataEndOffset: number): boolean {
  const storedCrc = createDataView(file).getUint16(dataEndOffset, true);
  return (
    storedCrc === 0 ||
    [0, headerBytes].some(
      (offset) => calculateCrc16(file.subarray(offset, dataEndOffset)) === storedCrc,
    )
  );
}

/**
 * Calls `handlers` for the messages of a FIT file, or of several chained ones. Returns false for a
 * file that its device never finished, after reporting every complete message.
 */
export function scanFitMessages(bytes: Uint8Array, handlers: MessageHandlers): boolean {
  for (let file = bytes; isFit(file);) {
    const headerBytes = file[0]!;
    const dataBytes = createDataView(file).getUint32(4, true);
    const dataEndOffset = dataBytes === 0 ? file.length : headerBytes + dataBytes;
    const status = scanData(file.subarray(headerBytes, dataEndOffset), handlers);
    if (status === 'truncated' || dataEndOffset + CRC_BYTES > file.length) return false;
    if (!isCrcValid(file, headerBytes, dataEndOffset)) {
      throw new UserFacingError(
        'FIT CRC-16 does not match',
        'The FIT file is damaged: its checksum does not match its data.',
      );
    }
    if (status === 'malformed') return false;
    file = file.subarray(dataEndOffset + CRC_BYTES);
  }
  return true;
}
