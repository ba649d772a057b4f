import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { StateMessage } from '../../components/StateMessage.js';
import { ROUTES } from '../../constants/routes.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { useWrapperReading } from './useWrapperReading.js';
import { WrapperCamera } from './WrapperCamera.js';
import { WrapperCandidates } from './WrapperCandidates.js';

const PROBLEMS = {
  unreadable: {
    icon: 'text-recognition',
    title: "Couldn't read the wrapper",
    message: 'Hold it flat in good light, without glare. Some alphabets can only be typed.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: "That photo didn't work",
    message: 'The first photo can fail while your phone sets up text recognition. Try once more.',
  },
  unsupported: {
    icon: 'camera-off-outline',
    title: "This phone can't read photos",
    message: "It has no text recognition, but you can still search by the bar's name.",
  },
};

/** Route params: `unmatchedBarcode`, a scanned code that the user can link to a candidate. */
export function WrapperPhotoScreen({ route }) {
  const unmatchedBarcode = route.params?.unmatchedBarcode;
  const openTab = useOpenTab();
  const { phase, cameraRef, wrapperText, readWrapper, reset } = useWrapperReading();

  if (phase === 'aiming' || phase === 'reading') {
    const isReading = phase === 'reading';
    return <WrapperCamera cameraRef={cameraRef} isReading={isReading} onTakePhoto={readWrapper} />;
  }

  const retakeAction = { label: 'Take another photo', icon: 'camera-outline', onPress: reset };
  const searchAction = {
    label: 'Search by name',
    onPress: () => openTab(ROUTES.search, { unmatchedBarcode }),
  };
  const [action, secondaryAction] =
    phase === 'unsupported' ? [searchAction] : [retakeAction, searchAction];
  return (
    <Screen>
      <ScreenHeader isModal title="Photo of wrapper" />
      {phase === 'read' ? (
        <WrapperCandidates
          wrapperText={wrapperText}
          unmatchedBarcode={unmatchedBarcode}
          retakeAction={retakeAction}
          searchAction={searchAction}
        />
      ) : (
        <StateMessage {...PROBLEMS[phase]} action={action} secondaryAction={secondaryAction} />
      )}
    </Screen>
  );
}
