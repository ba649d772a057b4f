import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { SlowNotice } from '../../components/SlowNotice.js';
import { useOpenBar } from '../../hooks/useOpenBar.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { GUTTER, SPACING } from '../../theme.js';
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

function UploadProgress({ fraction }) {
  return (
    <View style={[styles.status, styles.progress]}>
      <AppText variant="bodySmall" tone="onSurfaceVariant">
        Uploading the photo… {Math.round(fraction * 100)}%
      </AppText>
      <ProgressBar progress={fraction} />
    </View>
  );
}

function FailureNotice({ failure, onRetry }) {
  const openBar = useOpenBar();
  const { existingBar } = failure;
  const action = existingBar
    ? { label: 'Open bar', onPress: () => openBar(existingBar) }
    : { label: 'Retry', onPress: onRetry };
  return (
    <Notice
      isError={!existingBar}
      icon={existingBar ? 'barcode' : undefined}
      message={describeDraftFailure(failure)}
      action={action}
      style={styles.status}
    />
  );
}

/** Sits under the header, so that the result of Submit shows wherever the form is scrolled. */
export function SubmitStatus({ control, draftId, isUnchanged, onRetry }) {
  const { errors } = useFormState({ control });
  const progress = useAppStore('submission', (state) => state.progressById[draftId]);
  const draft = useAppStore('submission', (state) => state.drafts[draftId]);
  const isUnsaved = useAppStore('submission', (state) => state.unsavedIds.includes(draftId));
  const invalidFields = Object.keys(FIELD_NAMES).filter((field) => errors[field]);

  if (progress?.uploadFraction === null) return <SlowNotice style={styles.status} />;
  if (progress) return <UploadProgress fraction={progress.uploadFraction} />;
  if (invalidFields.length > 0) {
    const message = `Check the ${invalidFields.map((field) => FIELD_NAMES[field]).join(', ')}.`;
    return <Notice isError message={message} style={styles.status} />;
  }
  if (draft?.failure) return <FailureNotice failure={draft.failure} onRetry={onRetry} />;
  if (isUnsaved) {
    const message = "Your phone's storage is full. Keep this open until the bar is sent.";
    return <Notice isError message={message} style={styles.status} />;
  }
  if (isUnchanged && !draft) {
    return <Notice message="Change something before you send it again." style={styles.status} />;
  }
  return null;
}

const styles = StyleSheet.create({
  status: { marginHorizontal: GUTTER.detail, marginBottom: SPACING.sm },
  progress: { gap: SPACING.xs },
});
