import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { BottomBar } from '../../components/BottomBar.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { StateMessage } from '../../components/StateMessage.js';
import { getJournalBar } from '../../domain/collectionRows.js';
import { useBarJournal, useJournal } from '../../hooks/useJournal.js';
import { useServices } from '../../hooks/useRuntime.js';
import { GUTTER, RADIUS } from '../../theme.js';
import { RatingCard } from './RatingCard.js';

const MAX_CARD_WIDTH = 400;

function SharePreview({ bar, tasting }) {
  const { sharing } = useServices();
  const cardRef = useRef(null);
  const cardWidth = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width - 2 * GUTTER.detail);
  const share = useMutation({
    mutationFn: () => sharing.shareViewAsImage(cardRef.current, { dialogTitle: 'Share rating' }),
  });

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.preview}>
        {share.isError && (
          <Notice isError message="Couldn't share the picture. Try again." style={styles.notice} />
        )}
        <View style={styles.frame}>
          <RatingCard
            ref={cardRef}
            bar={bar}
            rating={tasting.rating}
            flavorTags={tasting.flavorTags}
            width={cardWidth}
          />
        </View>
        <AppText variant="bodySmall" tone="onSurfaceVariant" isCentered>
          Only this picture is shared. Your note stays private.
        </AppText>
      </ScreenScrollView>
      <BottomBar>
        <AppButton
          label="Share"
          icon="share-variant-outline"
          isLoading={share.isPending}
          style={styles.button}
          onPress={() => share.mutate()}
        />
      </BottomBar>
    </>
  );
}

export function ShareRatingScreen({ route }) {
  const { barId } = route.params;
  const bar = getJournalBar(useJournal(), barId);
  const { latestTasting } = useBarJournal(barId);
  return (
    <Screen isModal>
      <ScreenHeader isModal title="Share rating" />
      {latestTasting ? (
        <SharePreview bar={bar} tasting={latestTasting} />
      ) : (
        <StateMessage
          icon="star-outline"
          title="No rating to share"
          message="Rate this bar first."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center' },
  notice: { alignSelf: 'stretch' },
  frame: { overflow: 'hidden', borderRadius: RADIUS.card },
  button: { flex: 1 },
});
