import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { SlowNotice } from '../../components/SlowNotice.js';
import { useOpenBar } from '../../hooks/useOpenBar.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { SPACING } from '../../theme.js';
import { describeDraftFailure } from '../Submissions/describeDraftFailure.js';

const FIELD_NAMES = {
  barcode: 'barcode',
  makerName: 'maker',
  name: 'name',
  type: 'type',
  cocoaPercent: 'cocoa %',
  origins: 'origins',
  ingredients: 'ingredients',
};

function UploadProgress({ fraction, style }) {
  return (
    <View style={[styles.progress, style]}>
      <AppText variant="bodySmall" tone="onSurfaceVariant">
        Uploading the photo… {Math.round(fraction * 100)}%
      </AppText>
      <ProgressBar progress={fraction} />
    </View>
  );
}

function FailureNotice({ failure, isSafeToClose, onRetry, style }) {
  const openBar = useOpenBar();
  const { existingBar } = failure;
  const cause = describeDraftFailure(failure);
  const action = existingBar
    ? { label: 'Open bar', onPress: () => openBar(existingBar) }
    : { label: 'Retry', onPress: onRetry };
  return (
    <Notice
      isError={!existingBar}
      icon={existingBar ? 'barcode' : undefined}
      message={isSafeToClose ? `${cause} If you close this, we'll send it later.` : cause}
      action={action}
      style={style}
    />
  );
}

/** The progress or the result of Submit. */
export function SubmitStatus({ control, draftId, isUnchanged, onRetry, style }) {
  const { errors } = useFormState({ control });
  const progress = useAppStore('submission', (state) => state.progressById[draftId]);
  const draft = useAppStore('submission', (state) => state.drafts[draftId]);
  const isUnsaved = useAppStore('submission', (state) => state.unsavedIds.includes(draftId));
  const invalidFields = Object.keys(FIELD_NAMES).filter((field) => errors[field]);

  if (progress?.uploadFraction === null) return <SlowNotice style={style} />;
  if (progress) return <UploadProgress fraction={progress.uploadFraction} style={style} />;
  if (invalidFields.length > 0) {
    const message = `Check the ${invalidFields.map((field) => FIELD_NAMES[field]).join(', ')}.`;
    return <Notice isError message={message} style={style} />;
  }
  if (draft?.failure) {
    const isSafeToClose = draft.isQueued && !isUnsaved;
    return (
      <FailureNotice
        failure={draft.failure}
        isSafeToClose={isSafeToClose}
        onRetry={onRetry}
        style={style}
      />
    );
  }
  if (isUnsaved) {
    const message = "Your phone's storage is full. Keep this open until the bar is sent.";
    return <Notice isError message={message} style={style} />;
  }
  if (isUnchanged && !draft) {
    return <Notice message="Change something before you send it again." style={style} />;
  }
  return null;
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
});
