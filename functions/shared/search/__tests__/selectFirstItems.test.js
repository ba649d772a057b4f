import fc from 'fast-check';

import { selectFirstItems } from '../selectFirstItems.js';

const subtractNumbers = (first, second) => first - second;

it('returns the beginning of the sorted items', () => {
  const numbersArbitrary = fc.array(fc.integer({ min: 0, max: 50 }), { size: 'medium' });
  fc.assert(
    fc.property(numbersArbitrary, fc.integer({ min: 1, max: 10 }), (numbers, count) => {
      const expected = [...numbers].sort(subtractNumbers).slice(0, count);
      expect(selectFirstItems(numbers, count, subtractNumbers)).toEqual(expected);
    }),
  );
});
