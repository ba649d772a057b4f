import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { MAX_WRAPPER_TEXT_LENGTH } from '../../../functions/shared/limits.js';
import { useServices } from '../../hooks/useRuntime.js';

/** Text without a word of three letters cannot name a bar. */
const WORD_PATTERN = /\p{L}{3}/u;

function getPhase({ status, data }) {
  if (status === 'success') return WORD_PATTERN.test(data) ? 'read' : 'unreadable';
  return { idle: 'aiming', pending: 'reading', error: 'failed' }[status];
}

/**
 * Photographs the wrapper through `cameraRef` and recognizes its text. `phase` is 'aiming',
 * 'reading', 'read', 'unreadable' or 'failed'. A result after the screen has closed is discarded.
 */
export function useWrapperReading() {
  const { textRecognition } = useServices();
  const cameraRef = useRef(null);
  const reading = useMutation({
    async mutationFn() {
      const text = await textRecognition.recognizeText(await cameraRef.current.takePhoto());
      return text.slice(0, MAX_WRAPPER_TEXT_LENGTH);
    },
    onError: (error) => console.warn(`The wrapper photo was not read: ${error.message}`),
  });

  return {
    cameraRef,
    phase: textRecognition.isSupported ? getPhase(reading) : 'unsupported',
    wrapperText: reading.data,
    readWrapper: () => reading.mutate(),
    reset: reading.reset,
  };
}
