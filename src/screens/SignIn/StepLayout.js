import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { SPACING } from '../../theme.js';

/** Leaves room for the submit button between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 120;

/** The first step has an `illustration` and closes the prompt; the others go back. */
export function StepLayout({ illustration, title, message, children }) {
  const isFirstStep = Boolean(illustration);
  const isLargeText = useIsLargeText();
  return (
    <Screen isModal>
      <ScreenHeader isModal={isFirstStep} />
      <ScreenScrollView bottomOffset={KEYBOARD_CLEARANCE} contentContainerStyle={styles.content}>
        {!isLargeText && illustration}
        <View style={styles.heading}>
          <AppText role="heading" variant="headlineMedium" isCentered={isFirstStep}>
            {title}
          </AppText>
          <AppText tone="onSurfaceVariant" isCentered={isFirstStep}>
            {message}
          </AppText>
        </View>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: 0 },
  heading: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
