/** The routes of the stack inside the sign-in prompt. */
export const SIGN_IN_STEPS = {
  methods: 'SignInMethods',
  password: 'SignInPassword',
  newAccount: 'SignInNewAccount',
  phoneNumber: 'SignInPhoneNumber',
  code: 'SignInCode',
};
