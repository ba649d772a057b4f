import { Notice } from '../../components/Notice.js';
import { Section } from '../../components/Section.js';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.js';
import { useBar } from '../../hooks/useBar.js';
import { useViewer } from '../../hooks/useViewer.js';
import { RADIUS } from '../../theme.js';
import { IngredientNotes } from './IngredientNotes.js';
import { LockedDetailCard } from './LockedDetailCard.js';
import { FlavorWheel } from './wheel/FlavorWheel.js';

/** A bar that was cached before the purchase has no `premiumDetail` until it is fetched again. */
function MissingDetail({ barId }) {
  const { isFetching, refetch } = useBar(barId);
  if (isFetching) {
    return (
      <Skeleton>
        <SkeletonBlock height={220} radius={RADIUS.card} />
      </Skeleton>
    );
  }
  return (
    <Notice
      icon="cloud-off-outline"
      message="Couldn't load this bar's Premium details."
      action={{ label: 'Retry', onPress: () => refetch() }}
    />
  );
}

export function PremiumDetailSection({ bar }) {
  const { isPremium } = useViewer();
  if (!bar.hasFlavorWheel && !bar.hasIngredientNotes) return null;
  if (!isPremium) return <LockedDetailCard bar={bar} />;
  if (!bar.premiumDetail) return <MissingDetail barId={bar.id} />;

  const { flavorWheel, isFlavorWheelEstimated, ingredientNotes } = bar.premiumDetail;
  return (
    <>
      {flavorWheel.length > 0 && (
        <Section
          title="Flavor wheel"
          subtitle={
            isFlavorWheelEstimated ? 'Estimated from tasting notes' : "From Nibnote's curators"
          }
        >
          <FlavorWheel flavorWheel={flavorWheel} />
        </Section>
      )}
      {ingredientNotes.length > 0 && (
        <Section title="What's in it">
          <IngredientNotes ingredientNotes={ingredientNotes} />
        </Section>
      )}
    </>
  );
}
