import { Button, Center } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { Link, Navigate, useNavigate, useParams } from 'react-router';

import { QueryState, RowsSkeleton } from '../../components/QueryState.jsx';
import { StateMessage } from '../../components/StateMessage.jsx';
import { useShortcuts } from '../../components/useShortcuts.js';
import { WrapperFan } from '../../components/WrapperFan.jsx';
import { usePendingSubmissions } from '../../data/usePendingSubmissions.js';
import classes from './Queue.module.css';
import { QueueList } from './QueueList.jsx';
import { ReviewSkeleton } from './ReviewSkeleton.jsx';
import { SubmissionReview } from './SubmissionReview.jsx';

function EmptyQueue() {
  return (
    <Center mih="75vh">
      <StateMessage
        illustration={<WrapperFan height={170} />}
        title="All caught up"
        text="No submission is waiting. Linking an unmatched barcode is the next best way to help shoppers."
      >
        <Button component={Link} to="/unmatched" variant="light">
          See unmatched barcodes
        </Button>
      </StateMessage>
    </Center>
  );
}

function QueuePanes({ list, children }) {
  return (
    <div className={classes.page}>
      <div className={classes.list}>{list}</div>
      {children}
    </div>
  );
}

function Queue({ submissions, totalCount, submissionId }) {
  const navigate = useNavigate();
  const queryClient = useQueryClient();
  const index = submissions.findIndex(({ id }) => id === submissionId);
  const [previous, next] = [submissions[index - 1], submissions[index + 1]];

  function openSubmission(submission) {
    if (submission) navigate(`/queue/${submission.id}`);
  }
  useShortcuts({ J: () => openSubmission(next), K: () => openSubmission(previous) });

  function leaveDecidedSubmission() {
    // The refetch is slower than the navigation, which must not reopen this submission.
    const remaining = submissions.filter(({ id }) => id !== submissionId);
    queryClient.setQueryData(['listPendingSubmissions', {}], {
      submissions: remaining,
      totalCount: totalCount - (submissions.length - remaining.length),
    });
    navigate(`/queue/${(next ?? previous)?.id ?? ''}`, { replace: true });
  }

  return (
    <QueuePanes
      list={
        <QueueList submissions={submissions} totalCount={totalCount} selectedId={submissionId} />
      }
    >
      <div key={submissionId} className={classes.review}>
        <SubmissionReview submissionId={submissionId} onDone={leaveDecidedSubmission} />
      </div>
    </QueuePanes>
  );
}

export function QueuePage() {
  const { submissionId } = useParams();
  const query = usePendingSubmissions();
  const skeleton = (
    <QueuePanes list={<RowsSkeleton />}>
      <div className={classes.review}>
        <ReviewSkeleton />
      </div>
    </QueuePanes>
  );

  function renderQueue(queue) {
    if (submissionId) return <Queue {...queue} submissionId={submissionId} />;
    if (queue.submissions.length === 0) return <EmptyQueue />;
    return <Navigate to={`/queue/${queue.submissions[0].id}`} replace />;
  }

  return (
    <>
      <title>Review queue · Nibnote console</title>
      <QueryState query={query} skeleton={skeleton}>
        {renderQueue}
      </QueryState>
    </>
  );
}
