import { Group, Text, Title } from '@mantine/core';
import { IconBarcode } from '@tabler/icons-react';
import { NavLink } from 'react-router';

import { formatNumber, joinDetails } from '../../../../src/domain/formatText.js';
import { BarIdentity } from '../../components/BarIdentity.jsx';
import { formatTimeAgo } from '../../domain/formatTime.js';
import { ICON_SIZE } from '../../theme.js';
import classes from './Queue.module.css';

function scrollIntoView(element) {
  element?.scrollIntoView({ block: 'nearest' });
}

function QueueItem({ submission, isSelected }) {
  const { id, barId, photoUrl, makerName, submittedAt, kind } = submission;
  return (
    <NavLink to={`/queue/${id}`} className={classes.item} ref={isSelected ? scrollIntoView : null}>
      <BarIdentity
        bar={{ ...submission, id: barId, imageUrl: photoUrl }}
        details={joinDetails([makerName, formatTimeAgo(submittedAt)])}
      >
        {kind === 'barcodeLink' && (
          <IconBarcode
            size={ICON_SIZE}
            color="var(--mantine-color-dimmed)"
            role="img"
            aria-label="Barcode link"
          />
        )}
      </BarIdentity>
    </NavLink>
  );
}

export function QueueList({ submissions, totalCount, selectedId }) {
  return (
    <nav aria-label="Pending submissions">
      <Group justify="space-between" align="baseline" px={10} mb="sm">
        <Title order={2}>Oldest first</Title>
        <Text fz={13} c="dimmed">
          {formatNumber(totalCount)} waiting
        </Text>
      </Group>
      {submissions.map((submission) => (
        <QueueItem
          key={submission.id}
          submission={submission}
          isSelected={submission.id === selectedId}
        />
      ))}
    </nav>
  );
}
