import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../theme.js';
import { getTileColor } from './wrapper/getWrapperDesign.js';
import { WrapperIllustration } from './wrapper/WrapperIllustration.js';

const WRAPPER_HEIGHT_RATIO = 0.8;

/** A bar's photo on a tinted tile. The drawn wrapper shows until the photo has loaded. */
export function BarImage({ bar, width, height, radius = RADIUS.card }) {
  const { colors } = useTheme();
  const [loadedUrl, setLoadedUrl] = useState(null);
  const isPhotoLoaded = Boolean(bar.imageUrl) && loadedUrl === bar.imageUrl;
  const backgroundColor = getTileColor(bar, colors.background);

  return (
    <View
      aria-hidden
      style={[styles.tile, { width, height, borderRadius: radius, backgroundColor }]}
    >
      {!isPhotoLoaded && <WrapperIllustration bar={bar} height={height * WRAPPER_HEIGHT_RATIO} />}
      {Boolean(bar.imageUrl) && (
        <Image
          source={bar.imageUrl}
          recyclingKey={bar.id}
          contentFit="contain"
          style={styles.photo}
          onLoad={() => setLoadedUrl(bar.imageUrl)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { position: 'absolute', width: '84%', height: '84%' },
});
