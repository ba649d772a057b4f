import { randomUUID } from 'node:crypto';

import { isListedBar, readBar, stageBarWrite } from '../catalog/barRepository.js';
import { buildBar } from '../catalog/buildBar.js';
import { ApiError } from '../http/ApiError.js';
import { stagePhotoAttachment, stagePhotoDeletion } from '../media/photoRepository.js';
import { validateIssuedPhotoUrl } from '../media/validateIssuedPhotoUrl.js';
import { resolveSubmittedFacts } from './resolveSubmittedFacts.js';

const SUBMISSION_SOURCE = { name: 'Nibnote community', url: null };

async function stagePhotoChange(services, caller, batch, { input, previous }) {
  const { firestore, validatePhotoUrl = validateIssuedPhotoUrl } = services;
  const snapshot = input.photoUrl && (await validatePhotoUrl(services, caller, input));
  if (snapshot) stagePhotoAttachment(batch, snapshot, input.submissionId);
  if (previous && previous.photoUrl !== input.photoUrl) {
    stagePhotoDeletion(firestore, batch, previous.photoUrl);
  }
}

async function stagePendingBar(services, caller, batch, { input, gtins, previous }) {
  const [facts] = await Promise.all([
    resolveSubmittedFacts(services, input),
    stagePhotoChange(services, caller, batch, { input, previous }),
  ]);
  const bar = buildBar({
    ...facts,
    // The server chooses the id, so that no client-supplied value can address an existing bar.
    id: previous?.kind === 'newBar' ? previous.barId : randomUUID(),
    barcodes: gtins,
    imageUrl: input.photoUrl,
    sources: [SUBMISSION_SOURCE],
    status: 'pending',
    authorId: caller.userId,
    createdAt: services.getNow().toISOString(),
  });
  stageBarWrite(services.firestore, batch, { bar });
  return bar;
}

async function readLinkedBar(firestore, barId) {
  const bar = await readBar(firestore, barId);
  if (!bar || !isListedBar(bar)) {
    throw new ApiError('not_found', `No published bar has barId ${barId}`);
  }
  return bar;
}

/**
 * Returns the bar that a submission is about: the published bar of a barcode link, or the
 * author's pending bar, whose writes and photo changes it adds to `batch`.
 */
export function stageSubmittedBar(services, caller, batch, request) {
  const { input } = request;
  if (input.kind === 'barcodeLink') return readLinkedBar(services.firestore, input.barId);
  return stagePendingBar(services, caller, batch, request);
}
