import { useState } from 'react';

import { FormTextField } from '../../components/FormTextField.js';
import { IconAction } from '../../components/IconAction.js';
import { EmailField } from './EmailField.js';
import { MIN_PASSWORD_LENGTH } from './useSignInForm.js';

/** The e-mail and password fields of `form`, marked up for password managers. */
export function CredentialFields({ form, isNewPassword, onSubmit }) {
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const hasEmail = Boolean(form.formState.defaultValues.email);

  return (
    <>
      <EmailField
        control={form.control}
        autoFocus={!hasEmail}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
        autoFocus={hasEmail}
        secureTextEntry={!isPasswordShown}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
        accessory={
          <IconAction
            icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordShown ? 'Hide password' : 'Show password'}
            tone="onSurfaceVariant"
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        }
      />
    </>
  );
}
