import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { useViewer } from '../../hooks/useViewer.js';
import { SPACING } from '../../theme.js';

const MARKERS = {
  pending: { icon: 'cloud-upload-outline', label: 'Waiting to sync', tone: 'onSurfaceVariant' },
  failed: { icon: 'alert-circle-outline', label: "Couldn't sync", tone: 'error' },
};

/** Marks a record that the server has not confirmed. A guest's records never sync. */
export function SyncMarker({ syncState }) {
  const { userId } = useViewer();
  if (!userId || syncState === 'synced') return null;
  const { icon, label, tone } = MARKERS[syncState];
  return (
    <View style={styles.marker}>
      <Icon name={icon} size={14} tone={tone} />
      <AppText variant="labelSmall" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
