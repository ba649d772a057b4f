import { TaskButton } from '../../components/TaskButton.js';
import { useAccountTask } from '../../hooks/useAccountTask.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { CredentialFields } from './CredentialFields.js';
import { LegalNote } from './LegalNote.js';
import { createPasswordAccount } from './signInOperations.js';
import { StepLayout } from './StepLayout.js';
import { FORM_SCHEMAS, useSignInForm } from './useSignInForm.js';

export function NewAccountStep({ route }) {
  const runtime = useRuntime();
  const task = useAccountTask();
  const form = useSignInForm(FORM_SCHEMAS.newAccount, { email: route.params.email, password: '' });

  const submit = form.handleSubmit((values) =>
    task.run('create', (signal) => createPasswordAccount(runtime, values, signal)),
  );

  return (
    <StepLayout title="Start your journal" message="We'll e-mail you a link to verify the address.">
      <CredentialFields form={form} isNewPassword onSubmit={submit} />
      <TaskButton task={task} name="create" label="Create account" onPress={submit} />
      <LegalNote />
    </StepLayout>
  );
}
