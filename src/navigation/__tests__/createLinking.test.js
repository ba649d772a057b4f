import { findFocusedRoute } from '@react-navigation/native';

import { createFakeLinks } from '../../../dev/fakes/createFakeLinks.js';
import { ROUTES } from '../../constants/routes.js';
import { createLinking } from '../createLinking.js';

const BARCODE = '4311501062448';

function resolveLink(path) {
  const { getStateFromPath, config } = createLinking(createFakeLinks());
  const state = getStateFromPath(path, config);
  return state && findFocusedRoute(state);
}

it.each([
  [`add-bar?barcode=${BARCODE}&name=Injected`, ROUTES.addBar, { barcode: BARCODE }],
  [`search?unmatchedBarcode=${BARCODE}`, ROUTES.search, { unmatchedBarcode: BARCODE }],
  ['my-bars?tab=submissions&minCocoaPercent=x', ROUTES.myBars, { tab: 'submissions' }],
  ['bars/first?barId=second', ROUTES.barDetail, { barId: 'first' }],
])('keeps only the supported parameters of %s', (path, name, params) => {
  const route = resolveLink(path);
  expect({ name: route.name, params: route.params }).toEqual({ name, params });
});

it.each([
  `scan?barcode=${BARCODE}&scanId=1`,
  'sign-in?screen=Code&reason=constructor',
  'premium?reason=constructor',
  'add-bar?barcode',
  'add-bar?barcode=%E0%A4%A',
  'search?unmatchedBarcode=call+this+number',
])('opens %s without parameters', (path) => {
  expect(resolveLink(path).params).toBeUndefined();
});

it.each(['bars', 'bars/%E0%A4%A', 'constructor?tab=submissions'])('ignores %s', (path) => {
  expect(resolveLink(path)).toBeUndefined();
});
