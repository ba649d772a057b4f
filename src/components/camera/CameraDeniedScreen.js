import { ROUTES } from '../../constants/routes.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { useServices } from '../../hooks/useRuntime.js';
import { Screen } from '../Screen.js';
import { ScreenHeader } from '../ScreenHeader.js';
import { StateMessage } from '../StateMessage.js';

/** Explains the denied camera permission. `children` are actions in the header. */
export function CameraDeniedScreen({ children }) {
  const { links } = useServices();
  const openTab = useOpenTab();
  return (
    <Screen>
      <ScreenHeader isModal>{children}</ScreenHeader>
      <StateMessage
        icon="camera-off-outline"
        title="Camera access is off"
        message="Nibnote uses the camera to read barcodes and wrappers. Allow it in Settings to scan."
        action={{ label: 'Settings', icon: 'cog-outline', onPress: () => links.openSettings() }}
        secondaryAction={{ label: 'Search by name', onPress: () => openTab(ROUTES.search) }}
      />
    </Screen>
  );
}
