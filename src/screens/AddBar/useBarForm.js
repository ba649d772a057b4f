import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  EMPTY_BAR_FORM_VALUES,
  findBarFormErrors,
  isSameBarcode,
  toBarFormValues,
} from '../../domain/barFormValues.js';
import { useRuntime } from '../../hooks/useRuntime.js';

function resolveValues(values) {
  const errors = Object.entries(findBarFormErrors(values)).map(([field, message]) => [
    field,
    { type: 'validate', message },
  ]);
  return { values, errors: Object.fromEntries(errors) };
}

function findDraft(drafts, { submissionId, barcode, name }) {
  if (submissionId) return drafts[submissionId];
  return Object.values(drafts).find(({ linkedBar, values }) => {
    if (linkedBar) return false;
    return barcode ? isSameBarcode(barcode, values.barcode) : Boolean(name) && name === values.name;
  });
}

/** Continues the draft that `params` name, else edits the submission, else starts a new draft. */
function findInitialState({ stores, services }, params) {
  const { drafts, submissions } = stores.submission.getState();
  const draft = findDraft(drafts, params);
  const draftId = draft?.id ?? params.submissionId;
  const submission = submissions?.find(({ id }) => id === draftId);
  if (draft || submission) {
    return { draftId, submission, values: draft?.values ?? toBarFormValues(submission) };
  }
  const { barcode, name } = params;
  const values = { ...EMPTY_BAR_FORM_VALUES, barcode: barcode ?? '', name: name ?? '' };
  return { draftId: services.createUuid(), values };
}

/** Returns the form for the route's `params`. Every change is saved to the draft `draftId`. */
export function useBarForm(params = {}) {
  const runtime = useRuntime();
  const [{ draftId, submission, values }] = useState(() => findInitialState(runtime, params));
  const form = useForm({ defaultValues: values, resolver: resolveValues });
  const { holdDraft, saveDraft } = runtime.stores.submission.getState();

  useEffect(() => holdDraft(draftId), [draftId, holdDraft]);
  useEffect(() => {
    let savedValues = values;
    // The form also reports blur and validation, which must not create or unqueue a draft.
    function saveChangedValues(state) {
      const nextValues = replaceEqualDeep(savedValues, state.values);
      if (nextValues === savedValues) return;
      savedValues = nextValues;
      saveDraft(draftId, nextValues);
    }
    return form.subscribe({ formState: { values: true }, callback: saveChangedValues });
  }, [draftId, form, saveDraft, values]);

  return { form, draftId, reviewNote: submission?.reviewNote };
}
