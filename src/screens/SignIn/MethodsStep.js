import { AppButton } from '../../components/AppButton.js';
import { TaskButton } from '../../components/TaskButton.js';
import { WrapperFan } from '../../components/wrapper/WrapperFan.js';
import { useAccountTask } from '../../hooks/useAccountTask.js';
import { EmailField } from './EmailField.js';
import { LegalNote } from './LegalNote.js';
import { OtherMethods } from './OtherMethods.js';
import { SIGN_IN_STEPS } from './signInSteps.js';
import { StepLayout } from './StepLayout.js';
import { useCodeRequest } from './useCodeRequest.js';
import { FORM_SCHEMAS, useSignInForm } from './useSignInForm.js';

const ILLUSTRATION_HEIGHT = 104;
const RATING_MESSAGE = "It's safe on this phone. Sign in to add it to your journal.";
const TITLE_BY_REASON = new Map([
  ['rate', 'Keep your rating'],
  ['save', 'Save this bar'],
  ['share', 'Share your rating'],
  ['addBar', 'Add a missing bar'],
]);

export function MethodsStep({ navigation, route }) {
  const { reason } = route.params;
  const task = useAccountTask();
  const form = useSignInForm(FORM_SCHEMAS.email, { email: '' });
  const submit = form.handleSubmit(useCodeRequest(task));

  return (
    <StepLayout
      illustration={<WrapperFan height={ILLUSTRATION_HEIGHT} />}
      title={TITLE_BY_REASON.get(reason) ?? 'Keep your tastings'}
      message={reason === 'rate' ? RATING_MESSAGE : 'Sign in or create a free account.'}
    >
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submit} />
      <TaskButton task={task} name="code" label="E-mail me a code" onPress={submit} />
      <AppButton
        isCompact
        mode="text"
        label="Use a password"
        disabled={task.isRunning}
        onPress={() => navigation.navigate(SIGN_IN_STEPS.password, form.getValues())}
      />
      <OtherMethods task={task} />
      <LegalNote />
    </StepLayout>
  );
}
