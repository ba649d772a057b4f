import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../../App.js';
import { createTestDevice } from './createTestDevice.js';
import { createTestServices } from './createTestServices.js';

const DEFAULT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/**
 * Launches the whole app against the emulators, on a new device unless given one. `path` is a
 * `nibnote://` link to open, and `window` overrides the screen's size or font scale.
 * `restart(options)` closes the app and launches it on the same device.
 */
export async function renderApp({ device: givenDevice, user, path, window } = {}) {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...window } });
  const device = givenDevice ?? (await createTestDevice());
  device.links.initialUrl = path ? `nibnote://${path}` : null;
  const services = await createTestServices(device, user);
  const { unmount } = render(<App services={services} />);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));

  function restart(options) {
    unmount();
    return renderApp({ device, ...options });
  }
  return { device, services, restart };
}

/** Waits for the enabled control named `name` and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits for the input labelled `label` and replaces its text. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
