import { FEATURED_BARS } from '../../../../dev/sampleCatalog/featuredBars.js';
import { barChangesSchema } from '../../../../functions/shared/schemas/curationSchemas.js';
import { buildBar } from '../../../../functions/src/catalog/buildBar.js';
import { findBarErrors, pickEditedValues, toBarChanges, toFormValues } from '../barFormValues.js';

const initialValues = toFormValues(buildBar(FEATURED_BARS.sambirano));

function getChanges(editedValues) {
  return toBarChanges(pickEditedValues({ ...initialValues, ...editedValues }, initialValues));
}

it.each(Object.keys(FEATURED_BARS))('converts the form values of %s back to its facts', (key) => {
  const bar = buildBar(FEATURED_BARS[key]);

  const changes = barChangesSchema.parse(toBarChanges(toFormValues(bar)));

  expect(bar).toMatchObject(changes);
});

it('adds no UPC-E barcode to a bar whose EAN-8 is valid as both', () => {
  const barcodes = ['00000012345670'];
  const values = toFormValues(buildBar({ ...FEATURED_BARS.sambirano, barcodes }));

  expect(barChangesSchema.parse(toBarChanges(values)).barcodes).toEqual(barcodes);
});

it.each([
  [{}, {}],
  [{ cocoaPercent: '' }, { cocoaPercent: null }],
  [{ scoreOverride: 0 }, { scoreOverride: 0 }],
  [{ makerName: '  ' }, { makerName: null }],
  [{ ingredients: ' Cocoa \n\nHazelnuts 12,5%' }, { ingredients: ['Cocoa', 'Hazelnuts 12,5%'] }],
  [
    { awards: [{ name: 'Cup', year: 2021, level: '' }] },
    { awards: [{ name: 'Cup', year: 2021, level: null }] },
  ],
  [{ origins: ['Peru'] }, { origins: [{ country: 'Peru', region: null }] }],
  [{ nutrition: { energyKcal: '', fat: '', sugars: '', protein: '' } }, { nutrition: null }],
])('converts the edit %j to the changes %j', (editedValues, expectedChanges) => {
  expect(getChanges(editedValues)).toEqual(expectedChanges);
});

it.each([
  [{ cocoaPercent: 72.5 }, { cocoaPercent: 'Must be an integer from 0 to 100.' }],
  [{ barcodes: ['4311501062448'] }, { barcodes: 'Must be a valid GTIN.' }],
  [
    { awards: [{ name: 'Harbour', level: 'Gold', year: '' }] },
    { 'awards.0.year': 'Must be an integer from 1900 to 2100.' },
  ],
])('reports the edit %j at its input', (editedValues, expectedErrors) => {
  expect(findBarErrors(getChanges(editedValues))).toEqual(expectedErrors);
});
