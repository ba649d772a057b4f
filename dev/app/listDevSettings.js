import { listBillingDevSettings } from '../billing/listBillingDevSettings.js';

/** Returns the dev menu's settings. The first option of each is the initial one. */
export function listDevSettings(device) {
  return [
    {
      title: 'Network',
      options: { Online: true, Offline: false },
      apply: device.network.setOnline,
    },
    {
      title: 'API',
      options: {
        Working: null,
        'No answer': 'noAnswer',
        'Lost response': 'lostResponse',
        'Bad gateway': 'badGateway',
      },
      apply: (fault) => device.httpFaults.setFault(fault),
    },
    {
      title: 'Fake camera permission',
      options: { Granted: true, Denied: false },
      apply(isPermissionGranted) {
        Object.assign(device.camera, { isPermissionGranted });
        device.lifecycle.returnToForeground?.();
      },
    },
    ...listBillingDevSettings(device.billing),
  ];
}
