function createCrcTable(reversedPolynomial: number): Int32Array {
  return Int32Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte;
    for (let bit = 0; bit < 8; bit++) {
      remainder = remainder & 1 ? (remainder >>> 1) ^ reversedPolynomial : remainder >>> 1;
    }
    return remainder;
  });
}

const CRC_16_TABLE = createCrcTable(0xa001);
const CRC_32_TABLE = createCrcTable(0xedb88320);

function calculateCrc(bytes: Uint8Array, table: Int32Array, initialValue: number): number {
  let crc = initialValue;
  for (let offset = 0, byteCount = bytes.length; offset < byteCount; offset++) {
    crc = (crc >>> 8) ^ table[(crc ^ bytes[offset]!) & 0xff]!;
  }
  return crc;
}

/** CRC-16/ARC, the checksum of FIT. */
export function calculateCrc16(bytes: Uint8Array): number {
  return calculateCrc(bytes, CRC_16_TABLE, 0);
}

/** The checksum of gzip and ZIP, which fflate writes but does not verify. */
export function calculateCrc32(bytes: Uint8Array): number {
  return ~calculateCrc(bytes, CRC_32_TABLE, -1) >>> 0;
}
