import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { HEADER_HEIGHT, SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { IconAction } from './IconAction.js';

/** Two lines at this scale still fit HEADER_HEIGHT. */
const MAX_FONT_SCALE = 1.25;

/** The header of a stacked screen: Back (Close when `isModal`), a title and actions as `children`. */
export function ScreenHeader({ title, isModal, onBack, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconAction
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="titleMedium"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
});
