import { expect, test } from 'vitest';
import { describeSuggestion } from './scoreText';

test.each([true, false])(
  "describeSuggestion gives yesterday's TSB without a figure when usesReadiness is %s",
  (usesReadiness) => {
    const day = {
      previousTraining: { tsb: -24 },
      recovery: { score: 75, components: [], nightCount: 7 },
    };
    const text = describeSuggestion({ effort: 'easy', cause: 'form' }, day, usesReadiness);
    expect(text).toMatch(/^\D*you are carrying a lot of fatigue\.$/);
  },
);
