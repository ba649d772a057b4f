import { onIdTokenChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';

import { useServices } from './useServices.js';

async function readSession(user) {
  if (!user) return { status: 'signedOut' };
  const { claims } = await user.getIdTokenResult();
  return { status: claims.curator === true ? 'curator' : 'otherUser', email: user.email };
}

/** Returns `{ status, email }`; `status` is loading, signedOut, otherUser or curator. */
export function useSession() {
  const { auth } = useServices();
  const [session, setSession] = useState({ status: 'loading' });
  useEffect(
    () =>
      onIdTokenChanged(auth, (user) => {
        readSession(user).then(setSession, () => setSession({ status: 'signedOut' }));
      }),
    [auth],
  );
  return session;
}
