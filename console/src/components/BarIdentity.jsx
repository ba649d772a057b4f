import { Anchor, Group, Text } from '@mantine/core';
import { Link } from 'react-router';

import { formatShortBarDetails } from '../../../src/domain/describeBar.js';
import { WrapperImage } from './WrapperImage.jsx';

/** A thumbnail with the bar's name and `details`. With `isLinked`, the name opens the editor. */
export function BarIdentity({ bar, details = formatShortBarDetails(bar), isLinked, children }) {
  return (
    <Group gap="sm" wrap="nowrap" miw={0} flex={1}>
      <WrapperImage bar={bar} />
      <div style={{ flex: 1, minWidth: 0 }}>
        <Text size="sm" fw={600} lineClamp={2}>
          {isLinked ? (
            <Anchor component={Link} to={`/catalog/${bar.id}`} inherit c="inherit">
              {bar.name}
            </Anchor>
          ) : (
            bar.name
          )}
        </Text>
        <Text fz={13} c="dimmed" lineClamp={1}>
          {details}
        </Text>
      </div>
      {children}
    </Group>
  );
}
