import { Badge, Button, Group, Kbd, Text, Title } from '@mantine/core';

import { LabelFields } from '../../barForm/LabelFields.jsx';
import { ActionBar } from '../../components/ActionBar.jsx';
import { DiscardGuard } from '../../components/DiscardGuard.jsx';
import { DuplicateList } from '../../components/DuplicateList.jsx';
import { useShortcuts } from '../../components/useShortcuts.js';
import { formatDateTime } from '../../domain/formatTime.js';
import { BarcodeLinkFields } from './BarcodeLinkFields.jsx';
import classes from './Queue.module.css';
import { ReviewDialog } from './ReviewDialog.jsx';
import { SubmissionPhoto } from './SubmissionPhoto.jsx';
import { useReview } from './useReview.js';

function ReviewHeading({ submission, isLink }) {
  return (
    <div className={classes.heading}>
      <Title order={1} lineClamp={2}>
        {submission.name}
      </Title>
      <Group gap="xs" mt={4}>
        <Badge>{isLink ? 'Barcode link' : 'New bar'}</Badge>
        <Text size="sm" c="dimmed">
          Sent {formatDateTime(submission.submittedAt)}
        </Text>
      </Group>
    </div>
  );
}

function DecisionButton({ shortcutKey, ...props }) {
  return (
    <Button
      aria-keyshortcuts={shortcutKey}
      rightSection={
        <Kbd size="xs" aria-hidden>
          {shortcutKey}
        </Kbd>
      }
      {...props}
    />
  );
}

function DecisionBar({ review, isLink }) {
  const status = isLink
    ? 'Approving makes this barcode open the bar.'
    : 'Approving publishes the bar with your edits.';
  return (
    <ActionBar status={status} error={review.approval.error}>
      <DecisionButton shortcutKey="R" variant="default" onClick={review.openRejectDialog}>
        Reject
      </DecisionButton>
      <DecisionButton shortcutKey="M" variant="default" onClick={() => review.openMergeDialog()}>
        {isLink ? 'Link to another bar' : 'Merge'}
      </DecisionButton>
      <DecisionButton
        shortcutKey="A"
        loading={review.approval.isPending}
        onClick={review.approveSubmission}
      >
        Approve
      </DecisionButton>
    </ActionBar>
  );
}

export function ReviewForm({ submission, bar, duplicates, onDone }) {
  const review = useReview({ submission, bar, onDone });
  const { form } = review;
  const isLink = submission.kind === 'barcodeLink';
  useShortcuts({
    A: review.approveSubmission,
    'mod+Enter': review.approveSubmission,
    R: review.openRejectDialog,
    M: () => review.openMergeDialog(),
    E: () => form.getInputNode(isLink ? 'barcodes' : 'name').focus(),
  });

  return (
    <>
      <div className={classes.columns}>
        <ReviewHeading submission={submission} isLink={isLink} />
        <SubmissionPhoto bar={bar} form={form} isEditable={!isLink} />
        {isLink ? <BarcodeLinkFields bar={bar} form={form} /> : <LabelFields form={form} />}
        <DuplicateList
          bar={review.proposedBar}
          duplicates={duplicates}
          actionLabel={isLink ? 'Link to this instead' : undefined}
          onSelect={review.openMergeDialog}
          onSearch={() => review.openMergeDialog()}
        />
      </div>
      <DecisionBar review={review} isLink={isLink} />
      <ReviewDialog review={review} isLink={isLink} />
      <DiscardGuard hasEdits={form.hasEdits} />
    </>
  );
}
