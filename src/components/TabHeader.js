import { StyleSheet, View } from 'react-native';

import { GUTTER, HEADER_HEIGHT, SPACING } from '../theme.js';
import { AppText } from './AppText.js';

/** The header of a tab: a large title and actions as `children`. */
export function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="headlineMedium"
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: GUTTER.list,
    paddingRight: SPACING.sm,
  },
  title: { flexGrow: 1 },
});
