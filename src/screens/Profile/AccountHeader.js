import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { formatDate } from '../../domain/formatText.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { RADIUS, SPACING } from '../../theme.js';
import { VerifyEmailCard } from './VerifyEmailCard.js';

const AVATAR_SIZE = 56;
/** An address has no spaces to wrap at. */
const MAX_NAME_FONT_SCALE = 1.6;

function Avatar({ email }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primaryContainer }]}>
      {email ? (
        <AppText variant="headlineMedium" tone="primary" allowFontScaling={false}>
          {email[0].toUpperCase()}
        </AppText>
      ) : (
        <Icon name="cellphone" size={28} tone="primary" />
      )}
    </View>
  );
}

export function AccountHeader({ user }) {
  const { data } = useApiQuery('getAccount');
  const isLargeText = useIsLargeText();

  return (
    <>
      <View style={styles.header}>
        {!isLargeText && <Avatar email={user.email} />}
        <View accessible style={styles.texts}>
          <AppText variant="titleMedium" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
            {user.email ?? user.phoneNumber}
          </AppText>
          <AppText variant="bodySmall" tone="onSurfaceVariant">
            {data ? `Tasting since ${formatDate(data.account.createdAt)}` : 'Signed in'}
          </AppText>
        </View>
      </View>
      {user.email && !user.isEmailVerified && <VerifyEmailCard />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  texts: { flex: 1, gap: 2 },
});
