import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { SPACING } from '../../theme.js';

const STATUSES = {
  draft: { label: 'Draft', icon: 'pencil-outline', tone: 'onSurfaceVariant' },
  queued: { label: 'Waiting to send', icon: 'cloud-upload-outline', tone: 'primary' },
  sending: { label: 'Sending…', icon: 'cloud-upload-outline', tone: 'primary' },
  refused: { label: 'Not sent', icon: 'alert-circle-outline', tone: 'error' },
  pending: { label: 'Pending review', icon: 'clock-outline', tone: 'primary' },
  approved: { label: 'Approved', icon: 'check-circle', tone: 'success' },
  merged: { label: 'Merged with a listed bar', icon: 'check-circle', tone: 'success' },
  rejected: { label: 'Rejected', icon: 'close-circle-outline', tone: 'error' },
};

export function StatusLabel({ status, detail }) {
  const { label, icon, tone } = STATUSES[status];
  return (
    <View style={styles.line}>
      <View style={styles.status}>
        <Icon name={icon} size={16} tone={tone} />
        <AppText variant="labelSmall" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
      {Boolean(detail) && (
        <AppText variant="labelSmall" tone="onSurfaceVariant">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: 2,
  },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
