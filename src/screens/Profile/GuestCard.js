import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { WrapperFan } from '../../components/wrapper/WrapperFan.js';
import { ROUTES } from '../../constants/routes.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { SPACING } from '../../theme.js';

const ILLUSTRATION_HEIGHT = 96;

export function GuestCard() {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const hasSessionEnded = useAppStore('session', (state) => state.hasSessionEnded);

  return (
    <Card style={styles.card}>
      {!isLargeText && <WrapperFan height={ILLUSTRATION_HEIGHT} />}
      <AppText role="heading" variant="headlineSmall" isCentered>
        Remember every bar
      </AppText>
      <AppText tone="onSurfaceVariant" isCentered>
        Rate what you taste, keep private notes and see your taste take shape.
      </AppText>
      {hasSessionEnded && (
        <Notice message="You were signed out. Sign in again to get back to your journal." />
      )}
      <AppButton
        label="Sign in"
        style={styles.button}
        onPress={() => navigation.navigate(ROUTES.signIn)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xl },
  button: { marginTop: SPACING.sm },
});
