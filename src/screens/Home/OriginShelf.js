import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BarShelf } from '../../components/BarShelf.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { Section } from '../../components/Section.js';
import { SkeletonBlock } from '../../components/Skeleton.js';
import { ROUTES } from '../../constants/routes.js';
import { RADIUS } from '../../theme.js';

/** One shelf per origin, chosen with chips. `originShelves` is undefined while loading. */
export function OriginShelf({ originShelves, headingStyle }) {
  const navigation = useNavigation();
  const [selectedOriginId, setSelectedOriginId] = useState(null);
  if (originShelves?.length === 0) return null;

  const selectedShelf =
    originShelves?.find(({ origin }) => origin.id === selectedOriginId) ?? originShelves?.[0];
  return (
    <Section
      title="By origin"
      headingStyle={headingStyle}
      action={{ label: 'See all', onPress: () => navigation.navigate(ROUTES.originDirectory) }}
    >
      <ChipRow isScrollable>
        {!originShelves && <SkeletonBlock width={280} height={38} radius={RADIUS.pill} />}
        {originShelves?.map(({ origin }) => (
          <Chip
            key={origin.id}
            label={origin.country}
            isSelected={origin.id === selectedShelf.origin.id}
            onPress={() => setSelectedOriginId(origin.id)}
          />
        ))}
      </ChipRow>
      <BarShelf key={selectedShelf?.origin.id} bars={selectedShelf?.bars} />
    </Section>
  );
}
