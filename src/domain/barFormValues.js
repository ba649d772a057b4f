import { parseBarcode } from '../../functions/shared/barcode.js';
import { MAX_INGREDIENTS_LENGTH, MAX_NAME_LENGTH } from '../../functions/shared/limits.js';
import {
  barFieldsSchema,
  MAX_SUBMITTED_ORIGIN_COUNT,
} from '../../functions/shared/schemas/submissionSchemas.js';
import { formatNumber } from './formatText.js';

const WHOLE_PERCENT_PATTERN = /^(\d+)\s*%?$/;

/** The values of the Add bar form. Text fields hold what the user typed, valid or not. */
export const EMPTY_BAR_FORM_VALUES = {
  barcode: '',
  name: '',
  makerId: null,
  makerName: '',
  type: null,
  cocoaPercent: '',
  origins: [],
  ingredients: '',
  photoUri: null,
};

/** What the form shows for an invalid field, whether the device or the server refused it. */
export const BAR_FORM_ERROR_MESSAGES = {
  barcode: "That isn't a valid barcode. Check each digit.",
  name: `Enter the bar's name, in up to ${MAX_NAME_LENGTH} characters.`,
  makerName: `Enter the maker's name, in up to ${MAX_NAME_LENGTH} characters.`,
  type: 'Choose a type.',
  cocoaPercent: 'Enter a whole number from 0 to 100.',
  origins: `Choose up to ${MAX_SUBMITTED_ORIGIN_COUNT} origins from the list.`,
  ingredients: `Shorten this to ${formatNumber(MAX_INGREDIENTS_LENGTH)} characters.`,
};
const MISSING_NAME_MESSAGE = "Enter the bar's name.";
const STORE_CODE_MESSAGE = "That's the store's own code. Enter the maker's, or leave this empty.";

/** Text that is not a whole number is returned unchanged, for the schema to refuse. */
function parseCocoaPercent(text) {
  const [, digits] = WHOLE_PERCENT_PATTERN.exec(text.trim()) ?? [];
  return digits ? Number(digits) : text;
}

function toUnparsedFields({ photoUri, ...values }) {
  return { ...values, cocoaPercent: parseCocoaPercent(values.cocoaPercent) };
}

/** Returns the `submitBar` fields of valid form `values`. */
export function toBarFields(values) {
  return barFieldsSchema.parse(toUnparsedFields(values));
}

/** Returns the user's message for each field of `values` that the server's schema refuses. */
export function findBarFormErrors(values) {
  const { error } = barFieldsSchema.safeParse(toUnparsedFields(values));
  const fields = error?.issues.map(({ path }) => path[0]) ?? [];
  const errors = Object.fromEntries(fields.map((field) => [field, BAR_FORM_ERROR_MESSAGES[field]]));
  if (values.name.trim() === '') errors.name = MISSING_NAME_MESSAGE;
  if (parseBarcode(values.barcode).status === 'storeCode') errors.barcode = STORE_CODE_MESSAGE;
  return errors;
}

/** Returns the values for editing `submission`. A link has no facts of its own but the barcode. */
export function toBarFormValues(submission) {
  const values = { ...EMPTY_BAR_FORM_VALUES, barcode: submission.barcode ?? '' };
  if (submission.kind === 'barcodeLink') return values;
  return {
    ...values,
    name: submission.name,
    makerId: submission.makerId,
    makerName: submission.makerName ?? '',
    type: submission.type,
    cocoaPercent: String(submission.cocoaPercent ?? ''),
    origins: submission.origins.map(({ country, region }) => ({ country, region })),
    ingredients: submission.ingredientText ?? '',
  };
}

/** Returns enough of a bar summary to draw the row and the wrapper of unfinished `values`. */
export function toPreviewBar(id, values) {
  const cocoaPercent = barFieldsSchema.shape.cocoaPercent.safeParse(
    parseCocoaPercent(values.cocoaPercent),
  );
  return {
    id,
    name: values.name.trim() || 'Unnamed bar',
    makerId: values.makerId,
    makerName: values.makerName.trim() || null,
    type: values.type ?? 'dark',
    cocoaPercent: cocoaPercent.data ?? null,
    origins: values.origins,
    imageUrl: values.photoUri,
    score: null,
  };
}

/** Returns whether two scanned or typed barcodes are valid forms of one GTIN. */
export function isSameBarcode(firstText, secondText) {
  const { gtins } = parseBarcode(firstText);
  return parseBarcode(secondText).gtins.some((gtin) => gtins.includes(gtin));
}
