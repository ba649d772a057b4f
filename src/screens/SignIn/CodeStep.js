import { useState } from 'react';
import { useController } from 'react-hook-form';

import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
} from '../../../functions/shared/schemas/authSchemas.js';
import { Notice } from '../../components/Notice.js';
import { TaskButton } from '../../components/TaskButton.js';
import { useAccountTask } from '../../hooks/useAccountTask.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { CodeField } from './CodeField.js';
import { requestCode, signInWithCode } from './signInOperations.js';
import { StepLayout } from './StepLayout.js';
import { FORM_SCHEMAS, useSignInForm } from './useSignInForm.js';

export function CodeStep({ route }) {
  const { recipient } = route.params;
  const runtime = useRuntime();
  const task = useAccountTask();
  const form = useSignInForm(FORM_SCHEMAS.code, { code: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const [challengeId, setChallengeId] = useState(route.params.challengeId);
  const wasCodeResent = challengeId !== route.params.challengeId;

  const submit = form.handleSubmit(({ code }) =>
    task.run('signIn', (signal) =>
      signInWithCode(runtime, { ...recipient, challengeId, code }, signal),
    ),
  );

  function changeCode(code) {
    // A seventh digit changes nothing, and must not use up another attempt.
    if (code === field.value) return;
    field.onChange(code);
    if (code.length === CODE_LENGTH) submit();
  }

  async function resendCode(signal) {
    setChallengeId((await requestCode(runtime, recipient, signal)).challengeId);
    form.reset();
  }

  return (
    <StepLayout
      title={recipient.email ? 'Check your inbox' : 'Check your messages'}
      message={`We sent a code to ${recipient.email ?? recipient.phoneNumber}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
    >
      <CodeField code={field.value} error={fieldState.error?.message} onChangeCode={changeCode} />
      <TaskButton task={task} name="signIn" label="Sign in" onPress={submit} />
      {wasCodeResent && <Notice icon="check" message="A new code is on its way. Use that one." />}
      <TaskButton
        task={task}
        name="resend"
        isCompact
        mode="text"
        label="Send a new code"
        onPress={() => task.run('resend', resendCode)}
      />
    </StepLayout>
  );
}
