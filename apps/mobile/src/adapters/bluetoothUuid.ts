const UUID_PATTERN = /^(?:0000)?([\da-f]{4})(?:-0000-1000-8000-00805f9b34fb)?$/i;

/** The 16-bit numbers of the standard UUIDs, which each platform spells differently. Omits vendor UUIDs. */
export function parseBluetoothUuids(uuids: readonly string[]): number[] {
  return uuids.flatMap((uuid) => {
    const hexDigits = UUID_PATTERN.exec(uuid)?.[1];
    return hexDigits ? parseInt(hexDigits, 16) : [];
  });
}
