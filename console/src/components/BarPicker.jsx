import { ScrollArea, Stack, UnstyledButton } from '@mantine/core';
import { IconSearch } from '@tabler/icons-react';
import { useState } from 'react';

import { formatBarDetails } from '../../../src/domain/describeBar.js';
import { useBarSearch } from '../data/useBarSearch.js';
import { BarIdentity } from './BarIdentity.jsx';
import classes from './BarPicker.module.css';
import { QueryState } from './QueryState.jsx';
import { ScoreBadge } from './ScoreBadge.jsx';
import { SearchInput } from './SearchInput.jsx';
import { StateMessage } from './StateMessage.jsx';

function BarOptions({ bars, onSelect }) {
  if (bars.length === 0) {
    return (
      <StateMessage
        icon={IconSearch}
        title="No bars found"
        text="Try fewer words, or the maker’s name."
      />
    );
  }
  return bars.map((bar) => (
    <UnstyledButton key={bar.id} className={classes.option} onClick={() => onSelect(bar)}>
      <BarIdentity bar={bar} details={formatBarDetails(bar)}>
        <ScoreBadge bar={bar} />
      </BarIdentity>
    </UnstyledButton>
  ));
}

/** A catalog search for a dialog. `onSelect` receives the summary of a bar. */
export function BarPicker({ initialText = '', excludedBarId, onSelect }) {
  const [text, setText] = useState(initialText);
  const search = useBarSearch(text);
  return (
    <Stack gap="sm">
      <SearchInput
        label="Search by name, maker or barcode"
        rightSection={null}
        data-autofocus
        value={text}
        onChange={setText}
      />
      <ScrollArea h={380}>
        <QueryState query={search}>
          {({ bars }) => (
            <BarOptions bars={bars.filter(({ id }) => id !== excludedBarId)} onSelect={onSelect} />
          )}
        </QueryState>
      </ScrollArea>
    </Stack>
  );
}
