import { useForm } from '@mantine/form';
import { useEffect, useEffectEvent } from 'react';

import { findBarErrors, pickEditedValues, toBarChanges, toFormValues } from './barFormValues.js';

/** Returns a Mantine form for `bar`, with functions that report the curator's edits. */
export function useBarForm(bar) {
  const form = useForm({ initialValues: toFormValues(bar) });
  const getEditedValues = () => pickEditedValues(form.getValues(), form.getInitialValues());

  // A newer revision replaces the values that the curator has not edited.
  const loadRevision = useEffectEvent(() => {
    const editedValues = getEditedValues();
    form.setInitialValues(toFormValues(bar));
    form.setValues({ ...toFormValues(bar), ...editedValues });
  });
  useEffect(() => loadRevision(), [bar.revision]);

  /** Returns the edits as the API's `changes`, or shows their errors and returns null. */
  function validateChanges() {
    const changes = toBarChanges(getEditedValues());
    const errors = findBarErrors(changes);
    form.setErrors(errors);
    const [firstInvalidPath] = Object.keys(errors);
    if (!firstInvalidPath) return changes;
    form.getInputNode(firstInvalidPath)?.focus();
    return null;
  }

  return {
    ...form,
    validateChanges,
    hasEdits: () => Object.keys(getEditedValues()).length > 0,
    markSaved: () => form.setInitialValues(form.getValues()),
  };
}
