import fc from 'fast-check';

import {
  BAR_FORM_ERROR_MESSAGES,
  EMPTY_BAR_FORM_VALUES,
  findBarFormErrors,
  isSameBarcode,
  toBarFields,
} from '../barFormValues.js';

function createValues(fields) {
  return { ...EMPTY_BAR_FORM_VALUES, name: 'Sea Salt', type: 'dark', ...fields };
}

describe('the cocoa field', () => {
  it.each([
    ['72', 72],
    ['72%', 72],
    [' 72 % ', 72],
    ['0', 0],
    ['', null],
    [' ', null],
  ])('reads %j as %j', (cocoaPercent, expected) => {
    expect(toBarFields(createValues({ cocoaPercent })).cocoaPercent).toBe(expected);
  });

  it.each(['72,5', '72.5', '120', '-1', '1e2', '%'])('refuses %j', (cocoaPercent) => {
    expect(findBarFormErrors(createValues({ cocoaPercent }))).toEqual({
      cocoaPercent: 'Enter a whole number from 0 to 100.',
    });
  });
});

describe('findBarFormErrors', () => {
  it('requires only the name and the type', () => {
    expect(Object.keys(findBarFormErrors(EMPTY_BAR_FORM_VALUES))).toEqual(['name', 'type']);
  });

  it.each([
    ['4311501062448', /Check each digit/],
    ['2012345001992', /store's own code/],
  ])('explains the barcode %s', (barcode, expected) => {
    expect(findBarFormErrors(createValues({ barcode })).barcode).toMatch(expected);
  });

  it('has a message for any text that the schema refuses', () => {
    const textFields = Object.keys(BAR_FORM_ERROR_MESSAGES).filter((field) => field !== 'origins');
    const fields = fc.record(Object.fromEntries(textFields.map((field) => [field, fc.string()])));
    fc.assert(
      fc.property(fields, (values) =>
        Object.values(findBarFormErrors(createValues(values))).every(Boolean),
      ),
    );
  });
});

describe('isSameBarcode', () => {
  it.each([
    ['042563008123', '0042563008123', true],
    ['042563008123', '96385074', false],
    ['', '', false],
  ])('compares %j and %j as %s', (first, second, expected) => {
    expect(isSameBarcode(first, second)).toBe(expected);
  });
});
