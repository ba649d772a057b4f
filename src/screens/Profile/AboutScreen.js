import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { ListItem } from '../../components/ListItem.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { Section } from '../../components/Section.js';
import { useServices } from '../../hooks/useRuntime.js';
import { ScoreBandList } from './ScoreBandList.js';

const SCORE_SOURCES = [
  {
    icon: 'medal-outline',
    title: 'From an expert tasting',
    subtitle: 'A published rating out of 5, converted: 3 is 55, 3.5 is 75 and 4 is 90.',
  },
  {
    icon: 'text-box-outline',
    title: 'Based on the label',
    subtitle:
      'For a bar nobody has tasted, shown with an outlined badge. It starts at 20 and gains 10 each for a named origin, cocoa before sugar, no fat but cocoa butter, and no artificial flavor or PGPR.',
  },
  {
    icon: 'account-edit-outline',
    title: 'Set by a curator',
    subtitle: 'Our curators can correct a score. The bar page then says so.',
  },
];

const DATA_CREDITS = [
  {
    title: 'Flavors of Cacao',
    subtitle: 'Tasting ratings and notes by Brady Brelinski',
    url: 'https://flavorsofcacao.com',
  },
  {
    title: 'Open Food Facts',
    subtitle:
      'Barcodes, ingredients and nutrition by its contributors, under the Open Database License',
    url: 'https://world.openfoodfacts.org',
  },
  {
    title: 'The Chocolate Bar Project',
    subtitle: 'Details of craft bars',
    url: 'https://chocolatebarproject.com',
  },
];

function LinkItem({ url, ...props }) {
  const { links } = useServices();
  return (
    <ListItem
      role="link"
      accessory={<Icon name="open-in-new" size={18} tone="onSurfaceVariant" />}
      onPress={() => links.openUrl(url)}
      {...props}
    />
  );
}

export function AboutScreen() {
  const { apiUrl } = useServices();

  return (
    <Screen>
      <ScreenHeader title="About Nibnote" />
      <ScreenScrollView>
        <Section title="How scores work">
          <AppText tone="onSurfaceVariant">
            Every score says where it comes from. No maker can pay for a score or a place in a list.
          </AppText>
          <ScoreBandList />
          <View>
            {SCORE_SOURCES.map((source) => (
              <ListItem key={source.title} {...source} />
            ))}
          </View>
        </Section>
        <Section title="Data credits" subtitle="Each bar page names its own sources">
          <View>
            {DATA_CREDITS.map((credit) => (
              <LinkItem key={credit.title} {...credit} />
            ))}
          </View>
        </Section>
        <Section title="Legal">
          <View>
            <LinkItem icon="shield-lock-outline" title="Privacy policy" url={`${apiUrl}/privacy`} />
            <LinkItem icon="file-document-outline" title="Terms of use" url={`${apiUrl}/terms`} />
          </View>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
