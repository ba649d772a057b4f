import { NumberInput, Paper, Stack, TextInput, Title } from '@mantine/core';

import { AwardFields } from '../../barForm/AwardFields.jsx';
import { FlavorFields } from '../../barForm/FlavorFields.jsx';
import { LabelFields } from '../../barForm/LabelFields.jsx';
import { NutritionFields } from '../../barForm/NutritionFields.jsx';

function Section({ title, children }) {
  return (
    <Paper component="section" aria-label={title} withBorder p="lg">
      <Title order={2} mb="sm">
        {title}
      </Title>
      {children}
    </Paper>
  );
}

export function BarSections({ form }) {
  return (
    <Stack>
      <Section title="Label">
        <LabelFields form={form} />
      </Section>
      <Section title="Flavor">
        <FlavorFields form={form} />
      </Section>
      <Section title="Score">
        <NumberInput
          label="Score override"
          description="From 0 to 100. Leave it empty to use the expert tasting or the label."
          hideControls
          styles={{ wrapper: { maxWidth: 140 } }}
          {...form.getInputProps('scoreOverride')}
        />
      </Section>
      <Section title="Nutrition per 100 g">
        <NutritionFields form={form} />
      </Section>
      <Section title="Awards">
        <AwardFields form={form} />
      </Section>
      <Section title="Photo">
        <TextInput
          label="Image URL"
          type="url"
          description="Replacing or clearing a contributor’s photo deletes it."
          {...form.getInputProps('imageUrl')}
        />
      </Section>
    </Stack>
  );
}
