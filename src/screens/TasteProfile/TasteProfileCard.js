import { useNavigation } from '@react-navigation/native';

import { LinkCard } from '../../components/LinkCard.js';
import { ROUTES } from '../../constants/routes.js';
import { formatCount } from '../../domain/formatText.js';
import { MIN_PROFILE_TASTING_COUNT, summarizeTasteProfile } from '../../domain/tasteProfile.js';
import { useTasteProfile } from './useTasteProfile.js';

export function TasteProfileCard({ style }) {
  const navigation = useNavigation();
  const profile = useTasteProfile();
  const missingCount = MIN_PROFILE_TASTING_COUNT - profile.tastingCount;
  return (
    <LinkCard
      icon="chart-donut"
      title="Your taste profile"
      subtitle={
        missingCount > 0
          ? `${formatCount(missingCount, 'more tasting')} to go`
          : summarizeTasteProfile(profile)
      }
      style={style}
      onPress={() => navigation.navigate(ROUTES.tasteProfile)}
    />
  );
}
