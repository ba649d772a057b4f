import { FormTextField } from '../../components/FormTextField.js';

export function EmailField(props) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      {...props}
    />
  );
}
