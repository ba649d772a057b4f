import { useNavigation } from '@react-navigation/native';

import { IconAction } from '../../components/IconAction.js';
import { ROUTES } from '../../constants/routes.js';
import { useBarJournal } from '../../hooks/useJournal.js';
import { useRequireAccount } from '../../hooks/useRequireAccount.js';

export function ShareRatingButton({ bar }) {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const { latestTasting } = useBarJournal(bar.id);
  if (!latestTasting) return null;

  const openPreview = () => navigation.navigate(ROUTES.shareRating, { barId: bar.id });
  return (
    <IconAction
      icon="share-variant-outline"
      label="Share rating"
      onPress={() => requireAccount('share', openPreview)}
    />
  );
}
