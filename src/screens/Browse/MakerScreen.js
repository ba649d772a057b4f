import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useMakers } from '../../hooks/useDirectories.js';
import { BrowseHero } from './BrowseHero.js';
import { BrowseList } from './BrowseList.js';

/** Route params: `makerId`. The bars supply the name until the directory has loaded. */
export function MakerScreen({ route }) {
  const { makerId } = route.params;
  const maker = useMakers().entries?.find(({ id }) => id === makerId);
  return (
    <Screen>
      <ScreenHeader title="Maker" />
      <BrowseList
        key={makerId}
        filters={{ makerIds: [makerId] }}
        renderHeader={(results) => (
          <BrowseHero
            results={results}
            title={maker?.name ?? results.bars?.[0]?.makerName}
            subtitle={maker?.country}
          />
        )}
      />
    </Screen>
  );
}
