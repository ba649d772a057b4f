import { useState } from 'react';

import { useServices } from '../../hooks/useRuntime.js';

/** Sets the `photoUri` of `form`. `status` is "picking", "failed" or that of the last result. */
export function usePhotoPicker(form) {
  const { imagePicker } = useServices();
  const [status, setStatus] = useState(null);

  async function pickPhoto(source) {
    setStatus('picking');
    try {
      const result = await imagePicker.pickPhoto(source);
      if (result.status === 'picked') form.setValue('photoUri', result.uri);
      setStatus(result.status);
    } catch (error) {
      console.warn(`The photo from the ${source} was not read: ${error.message}`);
      setStatus('failed');
    }
  }
  return { status, isPicking: status === 'picking', pickPhoto };
}
