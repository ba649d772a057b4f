import { useIsSlow } from '../hooks/useIsSlow.js';
import { Notice } from './Notice.js';

/** Render it during a request; it appears once the request is slow. */
export function SlowNotice({ style }) {
  return useIsSlow() ? <Notice icon="timer-sand" message="Still working…" style={style} /> : null;
}
