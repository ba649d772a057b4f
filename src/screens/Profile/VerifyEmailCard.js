import { sendEmailVerification } from 'firebase/auth';

import { Card } from '../../components/Card.js';
import { ListItem } from '../../components/ListItem.js';
import { TaskButton } from '../../components/TaskButton.js';
import { useAccountTask } from '../../hooks/useAccountTask.js';
import { useServices } from '../../hooks/useRuntime.js';

/** The session store notices the verification when the app returns to the foreground. */
export function VerifyEmailCard() {
  const { auth, snackbar } = useServices();
  const task = useAccountTask();

  async function resendLink() {
    await auth.authStateReady();
    await sendEmailVerification(auth.currentUser);
    snackbar.show({ text: 'A new link is on its way.' });
  }

  return (
    <Card>
      <ListItem
        icon="email-alert-outline"
        title="Verify your e-mail"
        subtitle="Open the link that we e-mailed you, to keep your account safe."
      />
      <TaskButton
        task={task}
        name="resend"
        isCompact
        mode="tonal"
        label="Send the link again"
        onPress={() => task.run('resend', resendLink)}
      />
    </Card>
  );
}
