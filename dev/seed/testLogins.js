const PASSWORD = 'cocoa-nibs-72';

export const TEST_LOGINS = {
  taster: { email: 'taster@example.test', password: PASSWORD },
  premium: { email: 'premium@example.test', password: PASSWORD },
  curator: { email: 'curator@example.test', password: PASSWORD },
};
