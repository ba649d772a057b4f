import { signInWithEmailAndPassword } from 'firebase/auth';

import { getBackendUrls } from '../backend/addresses.js';
import { createDevServices } from '../fakes/createDevServices.js';

/** Returns the services of a launch on `device`, signed in when given a `user` (`createTestUser`). */
export async function createTestServices(device, user) {
  const services = createDevServices(device, getBackendUrls());
  if (user) await signInWithEmailAndPassword(services.auth, user.email, user.password);
  return services;
}
