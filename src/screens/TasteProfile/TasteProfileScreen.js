import { StyleSheet } from 'react-native';

import { BarRowsSkeleton } from '../../components/BarRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { StateMessage } from '../../components/StateMessage.js';
import { StepProgress } from '../../components/StepProgress.js';
import { ROUTES } from '../../constants/routes.js';
import { formatCount } from '../../domain/formatText.js';
import { MIN_PROFILE_TASTING_COUNT } from '../../domain/tasteProfile.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { JournalLoadError } from '../MyBars/JournalLoadError.js';
import { TasteCharts } from './TasteCharts.js';
import { useTasteProfile } from './useTasteProfile.js';

function TasteProfileContent() {
  const openTab = useOpenTab();
  const journalStatus = useAppStore('journal', (state) => state.status);
  const profile = useTasteProfile();
  const { tastingCount } = profile;

  if (journalStatus === 'loading') return <BarRowsSkeleton rowCount={4} />;
  if (journalStatus === 'failed') return <JournalLoadError />;
  if (tastingCount >= MIN_PROFILE_TASTING_COUNT) return <TasteCharts profile={profile} />;
  return (
    <StateMessage
      icon="chart-donut"
      title={`Rate ${formatCount(MIN_PROFILE_TASTING_COUNT - tastingCount, tastingCount > 0 ? 'more bar' : 'bar')}`}
      message={`After ${MIN_PROFILE_TASTING_COUNT} tastings you'll see the flavors, origins and cocoa levels you like most.`}
      action={{ label: 'Find a bar', onPress: () => openTab(ROUTES.search) }}
    >
      <StepProgress
        completedCount={tastingCount}
        stepCount={MIN_PROFILE_TASTING_COUNT}
        label={`${tastingCount} of ${MIN_PROFILE_TASTING_COUNT} tastings`}
        style={styles.progress}
      />
    </StateMessage>
  );
}

export function TasteProfileScreen() {
  return (
    <Screen>
      <ScreenHeader title="Taste profile" />
      <TasteProfileContent />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { width: 160 } });
