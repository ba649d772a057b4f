import * as Sharing from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

/**
 * `shareFile(uri, { mimeType, UTI, dialogTitle })` opens the system's share sheet.
 * `shareViewAsImage(view, { dialogTitle })` does so with a PNG of a laid-out, opaque view.
 */
export const sharing = {
  shareFile: (uri, options) => Sharing.shareAsync(uri, options),

  async shareViewAsImage(view, { dialogTitle }) {
    const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a bare path and Android a file URI.
    const uri = path.startsWith('file://') ? path : `file://${path}`;
    await Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle });
  },
};
