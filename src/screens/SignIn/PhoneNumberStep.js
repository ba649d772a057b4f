import { FormTextField } from '../../components/FormTextField.js';
import { TaskButton } from '../../components/TaskButton.js';
import { useAccountTask } from '../../hooks/useAccountTask.js';
import { StepLayout } from './StepLayout.js';
import { useCodeRequest } from './useCodeRequest.js';
import { FORM_SCHEMAS, useSignInForm } from './useSignInForm.js';

export function PhoneNumberStep() {
  const task = useAccountTask();
  const form = useSignInForm(FORM_SCHEMAS.phoneNumber, { phoneNumber: '' });
  const submit = form.handleSubmit(useCodeRequest(task));

  return (
    <StepLayout
      title="What's your number?"
      message="We'll text you a code. Accounts by phone and by e-mail are separate."
    >
      <FormTextField
        control={form.control}
        name="phoneNumber"
        label="Phone number"
        placeholder="+1 202 555 0123"
        hint="Start with + and the country code"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submit}
      />
      <TaskButton task={task} name="code" label="Text me a code" onPress={submit} />
    </StepLayout>
  );
}
