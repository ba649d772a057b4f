import { Button, Center, Loader, Stack, Text } from '@mantine/core';
import { signOut } from 'firebase/auth';

import { ConsoleLayout } from '../../components/ConsoleLayout.jsx';
import { useServices } from '../../data/useServices.js';
import { useSession } from '../../data/useSession.js';
import { SignInForm } from './SignInForm.jsx';
import { SignInLayout } from './SignInLayout.jsx';

function MissingRoleMessage({ email }) {
  const { auth } = useServices();
  return (
    <Stack>
      <Text size="sm" c="dimmed">
        {email} is not a curator. Ask the operator to grant the role, then sign in again.
      </Text>
      <Button size="md" onClick={() => signOut(auth)}>
        Sign out
      </Button>
    </Stack>
  );
}

/** Shows the console only to a curator. The server checks the role on every call. */
export function CuratorGate() {
  const { status, email } = useSession();
  if (status === 'curator') return <ConsoleLayout email={email} />;
  if (status === 'loading') {
    return (
      <Center h="100vh">
        <Loader aria-label="Loading" />
      </Center>
    );
  }
  if (status === 'otherUser') {
    return (
      <SignInLayout title="Curators only">
        <MissingRoleMessage email={email} />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout title="Sign in">
      <SignInForm />
    </SignInLayout>
  );
}
