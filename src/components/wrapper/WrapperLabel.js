import { StyleSheet, Text, View } from 'react-native';

import { BAR_TYPE_LABELS } from '../../../functions/shared/barTypes.js';
import { listOriginCountries } from '../../domain/describeBar.js';
import { FONT_FAMILIES, WRAPPER_LABEL_COLORS } from '../../theme.js';

const LONG_TEXT_LENGTH = 13;

/** Text of the picture: it keeps its size whatever the system text size is. */
function LabelText({ fontSize, style, ...props }) {
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, { fontSize, lineHeight: fontSize * 1.2 }, style]}
      {...props}
    />
  );
}

function ThumbnailText({ bar, color, scale }) {
  const text =
    bar.cocoaPercent === null ? [...bar.name][0].toUpperCase() : Math.round(bar.cocoaPercent);
  return (
    <LabelText fontSize={(text === 100 ? 30 : 40) * scale} style={[styles.number, { color }]}>
      {text}
    </LabelText>
  );
}

function FullText({ bar, color, scale }) {
  const makerName = bar.makerName ?? '';
  const countries = listOriginCountries(bar);
  return (
    <>
      <LabelText
        numberOfLines={2}
        fontSize={(makerName.length > LONG_TEXT_LENGTH ? 5.6 : 6.8) * scale}
        style={[styles.maker, { letterSpacing: 0.4 * scale }]}
      >
        {makerName.toUpperCase()}
      </LabelText>
      {bar.cocoaPercent === null ? (
        <LabelText fontSize={18 * scale} style={[styles.number, { color }]}>
          {BAR_TYPE_LABELS[bar.type]}
        </LabelText>
      ) : (
        <LabelText
          fontSize={(bar.cocoaPercent >= 99.5 ? 24 : 28) * scale}
          style={[styles.number, { color }]}
        >
          {Math.round(bar.cocoaPercent)}
          <Text style={{ fontSize: 13 * scale }}>%</Text>
        </LabelText>
      )}
      {countries.length > 0 && (
        <LabelText numberOfLines={2} fontSize={7 * scale} style={styles.origin}>
          {countries.length === 1 ? countries[0] : 'Blend'}
        </LabelText>
      )}
    </>
  );
}

/** The cream label of a wrapper drawn at `scale` times 100 x 170. */
export function WrapperLabel({ bar, color, scale, isThumbnail }) {
  const size = {
    width: 72 * scale,
    minHeight: 72 * scale,
    padding: isThumbnail ? 0 : 3 * scale,
    borderRadius: 3 * scale,
    gap: 2 * scale,
  };
  const Content = isThumbnail ? ThumbnailText : FullText;
  return (
    <View style={[styles.label, size]}>
      <Content bar={bar} color={color} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: WRAPPER_LABEL_COLORS.paper,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  maker: { fontFamily: FONT_FAMILIES.semiBold, color: WRAPPER_LABEL_COLORS.ink },
  number: { fontFamily: FONT_FAMILIES.heading },
  origin: { fontFamily: FONT_FAMILIES.regular, color: WRAPPER_LABEL_COLORS.secondaryInk },
});
