import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { toBarSummary } from '../../../functions/shared/barSummary.js';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { BarRow } from '../../components/BarRow.js';
import { Card } from '../../components/Card.js';
import { ROUTES } from '../../constants/routes.js';
import { formatDate } from '../../domain/formatText.js';
import { useOpenBar } from '../../hooks/useOpenBar.js';
import { RADIUS, SPACING } from '../../theme.js';
import { RowFooter } from './RowFooter.js';
import { StatusLabel } from './StatusLabel.js';

function toSubmittedBar(submission) {
  return toBarSummary({
    ...submission,
    id: submission.mergedBarId ?? submission.barId,
    imageUrl: submission.photoUrl,
    flavorTags: [],
    score: null,
    scoreSource: null,
    status: 'pending',
  });
}

function ReviewNote({ note }) {
  return (
    <Card style={styles.note}>
      <AppText variant="labelSmall" tone="onSurfaceVariant">
        From the curator
      </AppText>
      <AppText variant="bodySmall">{note}</AppText>
    </Card>
  );
}

/** A sent submission, which opens the bar that it became, joined or named. */
export function SubmissionRow({ submission }) {
  const navigation = useNavigation();
  const openBar = useOpenBar();
  const { id, kind, status, barcode, reviewNote, decidedAt, submittedAt } = submission;
  const isRejected = status === 'rejected';
  const isUnpublished = kind === 'newBar' && (status === 'pending' || isRejected);

  /** Only an unpublished bar is described by its submission; a listed one has its own facts. */
  function openSubmittedBar(bar) {
    if (isUnpublished) openBar(bar);
    else navigation.dispatch(StackActions.push(ROUTES.barDetail, { barId: bar.id }));
  }

  const editButton = (
    <AppButton
      mode="tonal"
      isCompact
      label="Edit and send again"
      onPress={() => navigation.navigate(ROUTES.addBar, { submissionId: id })}
    />
  );
  return (
    <View>
      <BarRow bar={toSubmittedBar(submission)} onPress={openSubmittedBar}>
        <StatusLabel
          status={status}
          detail={kind === 'newBar' ? formatDate(decidedAt ?? submittedAt) : `Barcode ${barcode}`}
        />
      </BarRow>
      {(isRejected || Boolean(reviewNote)) && (
        <RowFooter actions={isRejected && editButton}>
          {Boolean(reviewNote) && <ReviewNote note={reviewNote} />}
        </RowFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 2, padding: SPACING.md, borderRadius: RADIUS.md },
});
