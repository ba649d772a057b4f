import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { GUTTER, SPACING } from '../../theme.js';
import { DiscardDraftButton } from '../Submissions/DiscardDraftButton.js';
import { BarFormFields } from './BarFormFields.js';
import { PhotoField } from './PhotoField.js';
import { SubmitStatus } from './SubmitStatus.js';
import { useBarForm } from './useBarForm.js';
import { useBarSubmission } from './useBarSubmission.js';
import { useDraftExit } from './useDraftExit.js';
import { usePhotoPicker } from './usePhotoPicker.js';

/** Keeps the maker suggestions and the first matching bar, below their field, above the keyboard. */
const SUGGESTION_CLEARANCE = 150;

/** Route params: `barcode` and `name` prefill the form; `submissionId` edits a draft or submission. */
export function AddBarScreen({ navigation, route }) {
  const { form, draftId, reviewNote } = useBarForm(route.params);
  const { submit, isUnchanged } = useBarSubmission(form, draftId);
  const photoPicker = usePhotoPicker(form);
  const hasDraft = useAppStore('submission', (state) => draftId in state.drafts);
  const isSending = useAppStore('submission', (state) => draftId in state.progressById);
  const isUnsaved = useAppStore('submission', (state) => state.unsavedIds.includes(draftId));
  const discardDraft = useAppStore('submission', (state) => state.discardDraft);
  const hasNoDraftRef = useDraftExit(draftId);
  const scrollViewRef = useRef(null);
  // Large text would let a pinned status cover the form, so it then scrolls with the fields.
  const isStatusPinned = !useIsLargeText();

  function handleSubmit() {
    if (!isStatusPinned) scrollViewRef.current.scrollTo({ y: 0, animated: false });
    submit();
  }

  const status = (
    <SubmitStatus
      control={form.control}
      draftId={draftId}
      isUnchanged={isUnchanged}
      onRetry={submit}
      style={isStatusPinned && styles.pinnedStatus}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={route.params?.submissionId ? 'Edit your bar' : 'Add a bar'} isModal>
        <AppButton
          isCompact
          label="Submit"
          // Resizing takes seconds after the picker closes, and Submit would leave the photo out.
          isLoading={isSending || photoPicker.isPicking}
          onPress={handleSubmit}
          style={styles.submit}
        />
      </ScreenHeader>
      {isStatusPinned && status}
      <ScreenScrollView ref={scrollViewRef} bottomOffset={SUGGESTION_CLEARANCE}>
        {!isStatusPinned && status}
        {Boolean(reviewNote) && <Notice icon="comment-text-outline" message={reviewNote} />}
        <View style={[styles.fields, isSending && styles.locked]}>
          <PhotoField control={form.control} draftId={draftId} picker={photoPicker} />
          <BarFormFields form={form} isLocked={isSending} onLinked={() => discardDraft(draftId)} />
          <AppText variant="bodySmall" tone="onSurfaceVariant">
            You can rate your bar straight away. Once a curator has checked it, everyone can see it
            and its photo, without your name.
          </AppText>
          {hasDraft && (
            <DiscardDraftButton draftId={draftId} onDiscarded={() => navigation.goBack()} />
          )}
        </View>
      </ScreenScrollView>
      <DiscardGuard
        isDirty={isUnsaved}
        isSavedRef={hasNoDraftRef}
        message="Your phone's storage is full, so this draft can't be kept."
        onDiscard={() => discardDraft(draftId)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submit: { marginRight: SPACING.sm },
  pinnedStatus: { marginHorizontal: GUTTER.detail, marginVertical: SPACING.xs },
  fields: { gap: SPACING.xl },
  locked: { opacity: 0.5, pointerEvents: 'none' },
});
