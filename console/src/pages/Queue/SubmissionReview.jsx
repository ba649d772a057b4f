import { Button } from '@mantine/core';
import { IconChecks } from '@tabler/icons-react';

import { QueryState } from '../../components/QueryState.jsx';
import { StateMessage } from '../../components/StateMessage.jsx';
import { useApiQuery } from '../../data/useApiQuery.js';
import { formatTimeAgo } from '../../domain/formatTime.js';
import { ReviewForm } from './ReviewForm.jsx';
import { ReviewSkeleton } from './ReviewSkeleton.jsx';

function DecidedMessage({ submission: { name, status, decidedAt }, onDone }) {
  return (
    <StateMessage
      icon={IconChecks}
      title="Already decided"
      text={`“${name}” was ${status} ${formatTimeAgo(decidedAt)}.`}
    >
      <Button variant="light" onClick={onDone}>
        Next submission
      </Button>
    </StateMessage>
  );
}

export function SubmissionReview({ submissionId, onDone }) {
  const query = useApiQuery('getSubmissionReview', { submissionId });
  return (
    <QueryState query={query} skeleton={<ReviewSkeleton />}>
      {(review) =>
        review.submission.status === 'pending' ? (
          <ReviewForm {...review} onDone={onDone} />
        ) : (
          <DecidedMessage submission={review.submission} onDone={onDone} />
        )
      }
    </QueryState>
  );
}
