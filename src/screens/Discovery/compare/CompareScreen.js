import { useState } from 'react';

import { AppButton } from '../../../components/AppButton.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { useViewer } from '../../../hooks/useViewer.js';
import { PremiumGate } from '../PremiumGate.js';
import { ComparePicker } from './ComparePicker.js';
import { Comparison } from './Comparison.js';

export function CompareScreen({ route }) {
  const { barId } = route.params;
  const { isPremium } = useViewer();
  const [otherBarId, setOtherBarId] = useState(null);

  return (
    <Screen>
      <ScreenHeader title="Compare">
        {isPremium && otherBarId && (
          <AppButton
            mode="text"
            label="Change"
            aria-label="Change the second bar"
            isCompact
            onPress={() => setOtherBarId(null)}
          />
        )}
      </ScreenHeader>
      <PremiumGate
        icon="compare-horizontal"
        title="Torn between two bars?"
        message="Premium puts their scores, flavors and ingredients side by side."
      >
        {otherBarId ? (
          <Comparison firstBarId={barId} secondBarId={otherBarId} />
        ) : (
          <ComparePicker barId={barId} onSelect={(bar) => setOtherBarId(bar.id)} />
        )}
      </PremiumGate>
    </Screen>
  );
}
