import { Anchor, Group, Stack, Table, Text, ThemeIcon } from '@mantine/core';
import {
  IconArrowMerge,
  IconCheck,
  IconPencil,
  IconShieldCheck,
  IconShieldX,
  IconX,
} from '@tabler/icons-react';
import { Link } from 'react-router';

import { FactList } from '../../components/FactList.jsx';
import { formatFact } from '../../domain/describeFacts.js';
import { formatDateTime } from '../../domain/formatTime.js';

const getBarPath = (barId) => `/catalog/${barId}`;
const getMakerPath = (makerId) => `/catalog?makerId=${makerId}`;

const ACTIONS = {
  approveSubmission: { label: 'Approved', icon: IconCheck, color: 'green', getPath: getBarPath },
  rejectSubmission: { label: 'Rejected', icon: IconX, color: 'red' },
  mergeSubmission: { label: 'Merged submission', icon: IconArrowMerge, getPath: getBarPath },
  updateBar: { label: 'Edited bar', icon: IconPencil, getPath: getBarPath },
  mergeBars: { label: 'Merged bars', icon: IconArrowMerge, getPath: getBarPath },
  updateMaker: { label: 'Edited maker', icon: IconPencil, getPath: getMakerPath },
  mergeMakers: { label: 'Merged makers', icon: IconArrowMerge, getPath: getMakerPath },
  grantCuratorRole: { label: 'Granted role', icon: IconShieldCheck },
  revokeCuratorRole: { label: 'Revoked role', icon: IconShieldX, color: 'red' },
};

function EntrySubject({ entry: { action, subject, survivor } }) {
  const { getPath } = ACTIONS[action];
  const { id, name } = survivor ?? subject;
  return (
    <Text size="sm" fw={600}>
      {survivor && (
        <>
          {subject.name}{' '}
          <Text span inherit fw={400} c="dimmed">
            into
          </Text>{' '}
        </>
      )}
      {getPath ? (
        <Anchor component={Link} to={getPath(id)} inherit>
          {name}
        </Anchor>
      ) : (
        name
      )}
    </Text>
  );
}

function ChangedValue({ change: { field, before, after } }) {
  const [beforeText, afterText] = [before, after].map((value) => formatFact(field, value));
  if (!beforeText) return afterText;
  return (
    <>
      <del>{beforeText}</del> → {afterText || 'removed'}
    </>
  );
}

export function AuditRow({ entry }) {
  const { label, icon: Icon, color } = ACTIONS[entry.action];
  const changesByField = Object.fromEntries(entry.changes.map((change) => [change.field, change]));
  return (
    <Table.Tr style={{ verticalAlign: 'top' }}>
      <Table.Td>
        <Group gap="xs" wrap="nowrap">
          <ThemeIcon variant="light" color={color} radius="xl" size={26}>
            <Icon size={15} aria-hidden />
          </ThemeIcon>
          <Text size="sm" fw={500}>
            {label}
          </Text>
        </Group>
      </Table.Td>
      <Table.Td>
        <Stack gap={4} mt={3}>
          <EntrySubject entry={entry} />
          {entry.note && (
            <Text fz={13} c="dimmed">
              “{entry.note}”
            </Text>
          )}
          <FactList
            fields={Object.keys(changesByField)}
            renderValue={(field) => <ChangedValue change={changesByField[field]} />}
          />
        </Stack>
      </Table.Td>
      <Table.Td>
        <Text size="sm" mt={3}>
          {formatDateTime(entry.at)}
        </Text>
        <Text fz={13} c="dimmed">
          {entry.curatorEmail ?? 'Operator’s script'}
        </Text>
      </Table.Td>
    </Table.Tr>
  );
}
