import type { Random } from '@cycling/core/random';

export { createRandom, type Random } from '@cycling/core/random';

export function drawBetween(random: Random, min: number, max: number): number {
  return min + (max - min) * random();
}

export function drawElement<T>(random: Random, elements: readonly T[]): T {
  return elements[Math.floor(random() * elements.length)]!;
}
