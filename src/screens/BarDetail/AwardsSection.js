import { View } from 'react-native';

import { ListItem } from '../../components/ListItem.js';
import { Section } from '../../components/Section.js';
import { joinDetails } from '../../domain/formatText.js';

export function AwardsSection({ awards }) {
  if (awards.length === 0) return null;
  return (
    <Section title="Awards">
      <View>
        {awards.map(({ name, year, level }, index) => (
          <ListItem
            key={index}
            icon="medal-outline"
            title={name}
            subtitle={joinDetails([level, year])}
          />
        ))}
      </View>
    </Section>
  );
}
