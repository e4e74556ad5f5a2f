import { UserFacingError } from '@cycling/core/errors';
import fc from 'fast-check';

/** Copies of `original` with a few bytes overwritten, a span removed, or the end cut off. */
export function createMutationArbitrary(original: Uint8Array): fc.Arbitrary<Uint8Array> {
  const offset = fc.nat(original.length - 1);
  const byte = fc.oneof(
    fc.nat(255),
    offset.map((index) => original[index]!),
  );
  return fc
    .record({
      writes: fc.array(fc.tuple(offset, byte), { maxLength: 6 }),
      cutOffset: offset,
      cutByteCount: fc.constantFrom(0, 0, 0, 1, 7, original.length),
    })
    .map(({ writes, cutOffset, cutByteCount }) => {
      const bytes = Array.from(original);
      for (const [index, value] of writes) bytes[index] = value;
      bytes.splice(cutOffset, cutByteCount);
      return Uint8Array.from(bytes);
    });
}

/** Fails when `decode` throws anything but a `UserFacingError` for a mutation of `original`. */
export function assertSurvivesMutation(
  original: Uint8Array,
  decode: (bytes: Uint8Array) => unknown,
  runCount = 200,
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(createMutationArbitrary(original), async (bytes) => {
      try {
        await decode(bytes);
      } catch (error) {
        if (!(error instanceof UserFacingError)) throw error;
      }
    }),
    { numRuns: runCount },
  );
}
