import { toBarFields } from '../domain/barFormValues.js';

/**
 * Uploads the photo of `draft` unless it already has a `photoUrl`, then calls `submitBar` and
 * resolves to its response. `onUploaded(photoUrl)` lets the caller keep the URL for a retry.
 */
export async function postSubmissionDraft({ api, mediaStore }, draft, options) {
  const { userId, onProgress, onUploaded } = options;
  const { id: submissionId, values, linkedBar } = draft;
  const callSubmitBar = (fields) => api.call('submitBar', { submissionId, ...fields }, { userId });

  if (linkedBar) return callSubmitBar({ barcode: values.barcode, barId: linkedBar.id });
  const fields = toBarFields(values);
  if (!values.photoUri) return callSubmitBar(fields);

  if (draft.photoUrl) {
    try {
      return await callSubmitBar({ ...fields, photoUrl: draft.photoUrl });
    } catch (error) {
      // The server deletes an upload that no submission used within a day.
      if (!error.details?.fields?.photoUrl) throw error;
    }
  }
  const photoUrl = await mediaStore.upload(values.photoUri, { userId, onProgress });
  await onUploaded(photoUrl);
  return callSubmitBar({ ...fields, photoUrl });
}
