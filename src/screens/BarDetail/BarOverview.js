import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { BAR_TYPE_LABELS } from '../../../functions/shared/barTypes.js';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Notice } from '../../components/Notice.js';
import { StatRow } from '../../components/StatRow.js';
import { Touchable } from '../../components/Touchable.js';
import { ROUTES } from '../../constants/routes.js';
import { formatCocoaPercent, formatOrigin } from '../../domain/formatText.js';
import { SPACING } from '../../theme.js';
import { ScoreCard } from './ScoreCard.js';

const LONG_NAME_LENGTH = 32;

function OriginLinks({ origins }) {
  const navigation = useNavigation();
  return origins.map((origin) => (
    <Touchable
      key={origin.id}
      role="link"
      hitSlop={SPACING.md}
      onPress={() => navigation.push(ROUTES.origin, { originId: origin.id })}
    >
      <AppText variant="titleMedium" tone="primary">
        {formatOrigin(origin)}
      </AppText>
    </Touchable>
  ));
}

function listStats({ cocoaPercent, type, origins }) {
  return [
    cocoaPercent !== null && { label: 'Cocoa', value: formatCocoaPercent(cocoaPercent) },
    { label: 'Type', value: BAR_TYPE_LABELS[type] },
    origins.length > 0 && {
      label: origins.length === 1 ? 'Origin' : 'Origins',
      content: <OriginLinks origins={origins} />,
    },
  ].filter(Boolean);
}

/** What a shopper needs at a glance. It uses only the fields of a summary. */
export function BarOverview({ bar }) {
  const navigation = useNavigation();
  const isPending = bar.status === 'pending';
  return (
    <View style={styles.overview}>
      <View style={styles.titles}>
        {isPending && Boolean(bar.makerName) && (
          <AppText variant="titleSmall" tone="onSurfaceVariant">
            {bar.makerName}
          </AppText>
        )}
        {!isPending && Boolean(bar.makerName) && (
          <Touchable
            role="link"
            hitSlop={SPACING.md}
            style={styles.maker}
            onPress={() => navigation.push(ROUTES.maker, { makerId: bar.makerId })}
          >
            <AppText variant="titleSmall" tone="primary" style={styles.makerName}>
              {bar.makerName}
            </AppText>
            <Icon name="chevron-right" size={18} tone="primary" />
          </Touchable>
        )}
        <AppText
          role="heading"
          variant={bar.name.length > LONG_NAME_LENGTH ? 'headlineSmall' : 'headlineMedium'}
        >
          {bar.name}
        </AppText>
      </View>
      {isPending && (
        <Notice
          icon="eye-off-outline"
          message="You added this bar. Only you can see it until it's approved."
        />
      )}
      <ScoreCard bar={bar} />
      <StatRow stats={listStats(bar)} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.lg },
  titles: { gap: SPACING.xs },
  maker: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: 2 },
  makerName: { flexShrink: 1 },
});
