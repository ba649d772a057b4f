const DEVICE_ID_KEY = 'deviceId';

/** Returns the random id of this installation, and creates it on the first launch. */
export async function loadDeviceId({ secureStorage, createUuid }) {
  const storedDeviceId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (storedDeviceId) return storedDeviceId;

  const deviceId = createUuid();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
