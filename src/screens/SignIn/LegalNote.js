import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { useServices } from '../../hooks/useRuntime.js';

function PageLink({ path, children }) {
  const { apiUrl, links } = useServices();
  return (
    <AppText
      role="link"
      variant="bodySmall"
      tone="primary"
      style={styles.link}
      onPress={() => links.openUrl(`${apiUrl}/${path}`)}
    >
      {children}
    </AppText>
  );
}

export function LegalNote() {
  return (
    <AppText variant="bodySmall" tone="onSurfaceVariant" isCentered style={styles.note}>
      By continuing you accept our <PageLink path="terms">Terms</PageLink> and{' '}
      <PageLink path="privacy">Privacy&nbsp;policy</PageLink>.
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: 'auto' },
  link: { textDecorationLine: 'underline' },
});
