import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { LinkCard } from '../../components/LinkCard.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { ROUTES } from '../../constants/routes.js';
import { formatShortBarDetails } from '../../domain/describeBar.js';
import { formatDate, joinDetails } from '../../domain/formatText.js';
import { GUTTER, SPACING } from '../../theme.js';
import { BuyAgainInput } from './BuyAgainInput.js';
import { DeleteTastingButton } from './DeleteTastingButton.js';
import { FlavorTagPicker } from './FlavorTagPicker.js';
import { NoteInput } from './NoteInput.js';
import { StarInput } from './StarInput.js';
import { useRatingForm } from './useRatingForm.js';

export function RatingForm({ bar, tastingId, prefill }) {
  const navigation = useNavigation();
  const { form, draft, editedTasting, ...rating } = useRatingForm({ bar, tastingId, prefill });
  const { control } = form;
  const scrollViewRef = useRef(null);
  const details = joinDetails([
    formatShortBarDetails(bar),
    editedTasting && formatDate(editedTasting.createdAt),
  ]);

  function revealErrors(errors) {
    if (errors.rating) scrollViewRef.current.scrollTo({ y: 0 });
  }

  return (
    <Screen isModal>
      <ScreenHeader isModal title="Rate and note">
        <AppButton
          isCompact
          label="Save"
          disabled={rating.isSaving}
          onPress={() => form.handleSubmit(rating.saveTasting, revealErrors)()}
          style={styles.save}
        />
      </ScreenHeader>
      {rating.errorMessage && <Notice isError message={rating.errorMessage} style={styles.error} />}
      <ScreenScrollView ref={scrollViewRef}>
        {draft.isRestored && <Notice icon="history" message="We kept what you hadn't saved." />}
        <View style={styles.heading}>
          <AppText variant="titleLarge" isCentered>
            {bar.name}
          </AppText>
          {Boolean(details) && (
            <AppText variant="bodySmall" tone="onSurfaceVariant" isCentered>
              {details}
            </AppText>
          )}
          <Controller
            control={control}
            name="rating"
            render={({ field, fieldState }) => (
              <StarInput
                value={field.value}
                error={fieldState.invalid && 'Choose a rating to save.'}
                onChange={field.onChange}
              />
            )}
          />
        </View>
        <Controller
          control={control}
          name="flavorTags"
          render={({ field }) => <FlavorTagPicker {...field} />}
        />
        <Controller
          control={control}
          name="note"
          render={({ field }) => <NoteInput {...field} />}
        />
        <Controller
          control={control}
          name="buyAgain"
          render={({ field }) => <BuyAgainInput {...field} />}
        />
        {editedTasting && <DeleteTastingButton onDelete={rating.deleteTasting} />}
        {!editedTasting && !prefill && (
          <LinkCard
            icon="compass-outline"
            title="Guided tasting"
            subtitle="From the first look to the finish"
            onPress={() => navigation.replace(ROUTES.guidedTasting, { barId: bar.id })}
          />
        )}
      </ScreenScrollView>
      <DiscardGuard
        isDirty={rating.isDirty}
        isSavedRef={rating.isSavedRef}
        onDiscard={draft.removeDraft}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: SPACING.sm },
  error: { marginHorizontal: GUTTER.detail, marginBottom: SPACING.sm },
  heading: { gap: SPACING.xs },
});
