import { MAX_RIDE_SAMPLE_COUNT } from '@cycling/core/limits';
import { CHANNEL_SCALES } from '@cycling/core/rides/channels';
import { RIDE_CHANNELS, type RideStreams } from '@cycling/core/rides/streams';
import { deflateSync, inflateSync } from 'fflate';

import { createDataView } from '../bytes';

// Header: version (uint8), startAtMs (float64), inflated body size (uint32). The deflated body is
// LEB128 integers: sample offsets and lap indexes, each as a count and deltas; then per channel a
// presence flag and one code per sample, 0 for a gap, else 1 + the zigzag delta of the scaled value.
const CODEC_VERSION = 1;
const START_TIME_OFFSET = 1;
const BODY_SIZE_OFFSET = 9;
const HEADER_BYTES = 13;
const MAX_INTEGER_BYTES = 5;

function getMaxBodyBytes(sampleCount: number): number {
  return (sampleCount + 1) * (RIDE_CHANNELS.length + 2) * MAX_INTEGER_BYTES;
}

/** The storage form of a ride's samples. Lossless at the resolution of `CHANNEL_SCALES`. */
export function encodeRideStreams(streams: RideStreams): Uint8Array {
  const body = new Uint8Array(getMaxBodyBytes(streams.offsetsSec.length));
  let bodyBytes = 0;
  const writeInteger = (value: number): void => {
    for (; value >= 128; value = Math.floor(value / 128)) body[bodyBytes++] = (value % 128) + 128;
    body[bodyBytes++] = value;
  };

  for (const ascendingValues of [streams.offsetsSec, streams.lapStartIndexes]) {
    writeInteger(ascendingValues.length);
    for (let index = 0, previous = 0; index < ascendingValues.length; index++) {
      writeInteger(ascendingValues[index]! - previous);
      previous = ascendingValues[index]!;
    }
  }
  for (const channel of RIDE_CHANNELS) {
    const values = streams.channels[channel];
    const scale = CHANNEL_SCALES[channel];
    writeInteger(values ? 1 : 0);
    for (let index = 0, previous = 0; values && index < values.length; index++) {
      const delta = Math.round(values[index]! * scale) - previous;
      if (Number.isFinite(delta)) {
        writeInteger(delta < 0 ? -2 * delta : 2 * delta + 1);
        previous += delta;
      } else {
        writeInteger(0);
      }
    }
  }

  const deflatedBody = deflateSync(body.subarray(0, bodyBytes), { level: 3 });
  const bytes = new Uint8Array(HEADER_BYTES + deflatedBody.length);
  const header = createDataView(bytes);
  header.setUint8(0, CODEC_VERSION);
  header.setFloat64(START_TIME_OFFSET, streams.startAtMs);
  header.setUint32(BODY_SIZE_OFFSET, bodyBytes);
  bytes.set(deflatedBody, HEADER_BYTES);
  return bytes;
}

function assertAtMost(name: string, value: number, max: number): void {
  if (!(value <= max)) throw new RangeError(`${name} must be at most ${max}, received ${value}`);
}

export function decodeRideStreams(bytes: Uint8Array): RideStreams {
  if (bytes[0] !== CODEC_VERSION) {
    throw new RangeError(`stream codec version must be ${CODEC_VERSION}, received ${bytes[0]}`);
  }
  if (bytes.length <= HEADER_BYTES)
    throw new RangeError(`bytes.length must be over ${HEADER_BYTES}, received ${bytes.length}`);
  const header = createDataView(bytes);
  const bodyBytes = header.getUint32(BODY_SIZE_OFFSET);
  assertAtMost('bodyBytes', bodyBytes, getMaxBodyBytes(MAX_RIDE_SAMPLE_COUNT));
  const body = inflateSync(bytes.subarray(HEADER_BYTES), { out: new Uint8Array(bodyBytes) });

  let offset = 0;
  const readInteger = (): number => {
    let value = 0;
    let weight = 1;
    for (; body[offset]! >= 128; weight *= 128) value += (body[offset++]! - 128) * weight;
    return value + body[offset++]! * weight;
  };
  const readAscendingValues = (): Uint32Array => {
    const valueCount = readInteger();
    assertAtMost('valueCount', valueCount, MAX_RIDE_SAMPLE_COUNT);
    const values = new Uint32Array(valueCount);
    for (let index = 0, value = 0; index < valueCount; index++) {
      values[index] = value += readInteger();
    }
    return values;
  };

  const offsetsSec = readAscendingValues();
  const lapStartIndexes = Array.from(readAscendingValues());
  const channels: RideStreams['channels'] = {};
  for (const channel of RIDE_CHANNELS) {
    if (readInteger() === 0) continue;
    const scale = CHANNEL_SCALES[channel];
    const values = new Float64Array(offsetsSec.length);
    for (let index = 0, scaledValue = 0; index < values.length; index++) {
      const code = readInteger();
      scaledValue += code % 2 === 0 ? -code / 2 : (code - 1) / 2;
      values[index] = code === 0 ? NaN : scaledValue / scale;
    }
    channels[channel] = values;
  }
  assertAtMost('offset', offset, body.length);
  return { startAtMs: header.getFloat64(START_TIME_OFFSET), offsetsSec, channels, lapStartIndexes };
}
