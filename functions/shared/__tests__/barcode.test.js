import fc from 'fast-check';

import { computeCheckDigit, formatGtin, parseBarcode } from '../barcode.js';

const ean13Arbitrary = fc
  .stringMatching(/^[3-9]\d{11}$/)
  .map((digits) => digits + computeCheckDigit(digits));

describe('parseBarcode', () => {
  it.each([
    ['042563008123', 'ean13', ['00042563008123']],
    ['0042563008123', 'ean13', ['00042563008123']],
    ['042563008123', 'upc_a', ['00042563008123']],
    ['0042563008123', 'upc_a', ['00042563008123']],
    ['04252614', 'upc_e', ['00042100005264']],
    ['96385074', 'ean8', ['00000096385074']],
    ['01234565', undefined, ['00012345000065', '00000001234565']],
    [' 3 274080-005003 ', undefined, ['03274080005003']],
    ['https://example.org/01/03274080005003/10/A1', 'qr', ['03274080005003']],
  ])('normalizes %j reported as %s', (text, symbology, gtins) => {
    expect(parseBarcode(text, symbology)).toEqual({ status: 'valid', gtins });
  });

  it.each([
    ['4311501062448', 'ean13'],
    ['', 'ean13'],
    ['0000000000000', 'ean13'],
    ['https://example.org/menu', 'qr'],
    ['3274080005003', 'qr'],
  ])('rejects %j reported as %s', (text, symbology) => {
    expect(parseBarcode(text, symbology).status).toBe('invalid');
  });

  it.each(['2012345001992', '212345678909', '20123451'])(
    'recognizes %s as an in-store code',
    (text) => {
      expect(parseBarcode(text).status).toBe('storeCode');
    },
  );

  it('rejects every single-digit misread', () => {
    fc.assert(
      fc.property(
        ean13Arbitrary,
        fc.nat(12),
        fc.integer({ min: 1, max: 9 }),
        (barcode, index, delta) => {
          const misreadDigits = [...barcode].with(index, (Number(barcode[index]) + delta) % 10);
          expect(parseBarcode(misreadDigits.join('')).status).toBe('invalid');
        },
      ),
    );
  });

  it('returns only 14-digit values for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.stringMatching(/^\d{6,15}$/)), (text) =>
        parseBarcode(text).gtins.every((gtin) => /^\d{14}$/.test(gtin)),
      ),
    );
  });
});

describe('formatGtin', () => {
  it('restores the printed form of an EAN-13', () => {
    fc.assert(
      fc.property(
        ean13Arbitrary,
        (barcode) => formatGtin(parseBarcode(barcode).gtins[0]) === barcode,
      ),
    );
  });
});
