/** Opcodes of the Fitness Machine Control Point, 0x2AD9. */
export const CONTROL_OPCODES = {
  requestControl: 0x00,
  setTargetPower: 0x05,
  start: 0x07,
  setSimulation: 0x11,
  response: 0x80,
} as const;

export const CONTROL_RESULTS = {
  success: 1,
  unsupported: 2,
  invalidParameter: 3,
  failed: 4,
  notPermitted: 5,
} as const;

export const REQUEST_CONTROL_COMMAND = Uint8Array.of(CONTROL_OPCODES.requestControl);
export const START_COMMAND = Uint8Array.of(CONTROL_OPCODES.start);
/** Wind 0 (s16), grade 0 (s16), rolling resistance 0.004, wind resistance 0.51 kg/m. */
export const FLAT_ROAD_COMMAND = Uint8Array.of(CONTROL_OPCODES.setSimulation, 0, 0, 0, 0, 40, 51);

export function encodeTargetPower(powerW: number): Uint8Array {
  return Uint8Array.of(CONTROL_OPCODES.setTargetPower, powerW & 0xff, powerW >> 8);
}

/** Null for a truncated packet, or one that is not a response. */
export function decodeControlResponse(
  bytes: Uint8Array,
): { requestOpcode: number; resultCode: number } | null {
  if (bytes.length < 3 || bytes[0] !== CONTROL_OPCODES.response) return null;
  return { requestOpcode: bytes[1]!, resultCode: bytes[2]! };
}
