import { useState } from 'react';

import { parseBarcode } from '../../../functions/shared/barcode.js';
import { AppButton } from '../../components/AppButton.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { SheetContent } from '../../components/SheetContent.js';
import { TextField } from '../../components/TextField.js';

const MAX_TYPED_LENGTH = 24;

export function TypedBarcodeSheet({ onSubmit, onClose }) {
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState(null);

  function submitText() {
    if (parseBarcode(text).status === 'invalid') {
      setRejectedText(text);
      return;
    }
    onClose();
    onSubmit({ text });
  }

  return (
    <BottomSheet title="Type the barcode" onClose={onClose}>
      <SheetContent>
        <TextField
          label="Barcode"
          hint="All the digits under the bars: 8, 12 or 13 of them."
          error={rejectedText === text && "That isn't a valid barcode. Check each digit."}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
          inputMode="numeric"
          maxLength={MAX_TYPED_LENGTH}
          autoFocus
        />
        <AppButton label="Look up" onPress={submitText} />
      </SheetContent>
    </BottomSheet>
  );
}
