import { z } from 'zod';

import { barSummarySchema, originSchema } from './barSchemas.js';

const DRAFT_PREFIX = 'submissionDrafts/';
const PHOTO_PREFIX = 'submissionPhotos/';
const SUBMISSIONS_NAME = 'submissions';
/** Keeps the record below Android's 2 MB limit, even with the longest ingredient lists. */
const MAX_STORED_SUBMISSION_COUNT = 100;

const draftSchema = z.object({
  id: z.string(),
  values: z.object({
    barcode: z.string(),
    name: z.string(),
    makerId: z.string().nullable(),
    makerName: z.string(),
    type: z.string().nullable(),
    cocoaPercent: z.string(),
    origins: z.array(originSchema.omit({ id: true })),
    ingredients: z.string(),
  }),
  linkedBar: barSummarySchema.nullable(),
  photoUrl: z.string().nullable(),
  isQueued: z.boolean(),
  failure: z
    .object({
      code: z.string(),
      fields: z.array(z.string()),
      existingBar: barSummarySchema.nullable(),
    })
    .nullable(),
  updatedAt: z.string(),
});

const submissionsSchema = z.array(
  z.looseObject({
    id: z.string(),
    status: z.string(),
    barId: z.string(),
    name: z.string(),
    origins: z.array(originSchema),
    submittedAt: z.string(),
  }),
);

/** Stores one account's drafts and its last known submissions in the scoped `storage`. */
export function createSubmissionStorage(storage) {
  async function attachPhoto(draft) {
    const photoUri = await storage.read(PHOTO_PREFIX + draft.id, z.string().nullable());
    return { ...draft, values: { ...draft.values, photoUri } };
  }

  return {
    async readDrafts() {
      return Promise.all((await storage.readAll(DRAFT_PREFIX, draftSchema)).map(attachPhoto));
    },

    /** The photo has its own record, so that a keystroke does not rewrite it. */
    async writeDraft(draft, { includesPhoto }) {
      const { photoUri, ...values } = draft.values;
      await storage.write({ [DRAFT_PREFIX + draft.id]: { ...draft, values } });
      if (includesPhoto) await storage.write({ [PHOTO_PREFIX + draft.id]: photoUri });
    },

    removeDraft: (draftId) => storage.remove([DRAFT_PREFIX + draftId, PHOTO_PREFIX + draftId]),
    readSubmissions: () => storage.read(SUBMISSIONS_NAME, submissionsSchema),
    writeSubmissions: (submissions) =>
      storage.write({ [SUBMISSIONS_NAME]: submissions.slice(0, MAX_STORED_SUBMISSION_COUNT) }),
  };
}
