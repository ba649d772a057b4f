import { Alert, Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import { isEmail, isNotEmpty, useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { sendPasswordResetEmail, signInWithEmailAndPassword } from 'firebase/auth';

import { ErrorAlert } from '../../components/ErrorAlert.jsx';
import { useServices } from '../../data/useServices.js';

export function SignInForm() {
  const { auth } = useServices();
  const form = useForm({
    initialValues: { email: '', password: '' },
    validate: {
      email: isEmail('Enter a valid e-mail address.'),
      password: isNotEmpty('Enter your password.'),
    },
  });
  const { email, password } = form.values;
  const signIn = useMutation({
    mutationFn: () => signInWithEmailAndPassword(auth, email, password),
  });
  const passwordReset = useMutation({ mutationFn: () => sendPasswordResetEmail(auth, email) });

  function submitCredentials() {
    passwordReset.reset();
    signIn.mutate();
  }

  function requestPasswordReset() {
    signIn.reset();
    if (!form.validateField('email').hasError) passwordReset.mutate();
  }

  return (
    <Stack component="form" noValidate onSubmit={form.onSubmit(submitCredentials)}>
      <TextInput
        label="E-mail"
        type="email"
        autoComplete="username"
        size="md"
        autoFocus
        {...form.getInputProps('email')}
      />
      <PasswordInput
        label="Password"
        autoComplete="current-password"
        size="md"
        {...form.getInputProps('password')}
      />
      <ErrorAlert error={signIn.error ?? passwordReset.error} />
      {passwordReset.isSuccess && (
        <Alert>If this address has an account, a link to set a password is on its way.</Alert>
      )}
      <Button type="submit" size="md" mt="xs" loading={signIn.isPending}>
        Sign in
      </Button>
      <Button variant="subtle" loading={passwordReset.isPending} onClick={requestPasswordReset}>
        Set or reset my password
      </Button>
    </Stack>
  );
}
