import { useState } from 'react';

import { AppButton } from '../../components/AppButton.js';
import { Notice } from '../../components/Notice.js';
import { TaskButton } from '../../components/TaskButton.js';
import { useAccountTask } from '../../hooks/useAccountTask.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { CredentialFields } from './CredentialFields.js';
import { requestPasswordReset, signInWithPassword } from './signInOperations.js';
import { SIGN_IN_STEPS } from './signInSteps.js';
import { StepLayout } from './StepLayout.js';
import { FORM_SCHEMAS, useSignInForm } from './useSignInForm.js';

export function PasswordStep({ navigation, route }) {
  const runtime = useRuntime();
  const task = useAccountTask();
  const form = useSignInForm(FORM_SCHEMAS.password, { email: route.params.email, password: '' });
  const [resetEmail, setResetEmail] = useState(null);

  const submit = form.handleSubmit((values) =>
    task.run('signIn', (signal) => signInWithPassword(runtime, values, signal)),
  );

  async function resetPassword() {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const { email } = FORM_SCHEMAS.email.parse(form.getValues());
    await task.run('reset', async () => {
      await requestPasswordReset(runtime, email);
      setResetEmail(email);
    });
  }

  function openNewAccount() {
    navigation.navigate(SIGN_IN_STEPS.newAccount, { email: form.getValues('email') });
  }

  return (
    <StepLayout title="Welcome back" message="Sign in with your e-mail and password.">
      <CredentialFields form={form} onSubmit={submit} />
      <TaskButton task={task} name="signIn" label="Sign in" onPress={submit} />
      {resetEmail && (
        <Notice
          icon="email-check-outline"
          message={`If ${resetEmail} has an account, a link to reset its password is on its way.`}
        />
      )}
      <TaskButton
        task={task}
        name="reset"
        isCompact
        mode="text"
        label="Forgot password?"
        onPress={resetPassword}
      />
      <AppButton
        mode="tonal"
        label="Create an account"
        disabled={task.isRunning}
        onPress={openNewAccount}
      />
    </StepLayout>
  );
}
