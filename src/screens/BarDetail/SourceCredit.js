import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { useServices } from '../../hooks/useRuntime.js';

export function SourceCredit({ bar: { barcode, sources } }) {
  const { links } = useServices();
  if (!barcode && sources.length === 0) return null;
  return (
    <View>
      {Boolean(barcode) && (
        <AppText selectable variant="bodySmall" tone="onSurfaceVariant">
          Barcode {barcode}
        </AppText>
      )}
      {sources.length > 0 && (
        <AppText variant="bodySmall" tone="onSurfaceVariant">
          Data from{' '}
          {sources.map(({ name, url, license }, index) => (
            <AppText
              key={index}
              variant="bodySmall"
              tone={url ? 'primary' : 'onSurfaceVariant'}
              {...(url && { role: 'link', onPress: () => links.openUrl(url) })}
            >
              {index > 0 && ', '}
              {license ? `${name} (${license})` : name}
            </AppText>
          ))}
        </AppText>
      )}
    </View>
  );
}
