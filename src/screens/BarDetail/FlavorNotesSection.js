import { findFlavorTags } from '../../../functions/shared/flavorNotes.js';
import { AppText } from '../../components/AppText.js';
import { ChipRow } from '../../components/ChipRow.js';
import { FlavorPill } from '../../components/FlavorPill.js';
import { Section } from '../../components/Section.js';

/** Shows the tags as pills, and quotes the notes that no tag covers, such as texture. */
export function FlavorNotesSection({ bar }) {
  const otherNotes = (bar.flavorNotes ?? []).filter((note) => findFlavorTags([note]).length === 0);
  if (bar.flavorTags.length === 0 && otherNotes.length === 0) return null;
  return (
    <Section title="Flavor notes">
      {bar.flavorTags.length > 0 && (
        <ChipRow>
          {bar.flavorTags.map((tagKey) => (
            <FlavorPill key={tagKey} tagKey={tagKey} />
          ))}
        </ChipRow>
      )}
      {otherNotes.length > 0 && (
        <AppText tone="onSurfaceVariant">{`${bar.flavorTags.length > 0 ? 'Also noted' : 'Noted'}: ${otherNotes.join(', ')}`}</AppText>
      )}
    </Section>
  );
}
