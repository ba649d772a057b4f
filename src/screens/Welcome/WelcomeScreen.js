import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { ROUTES } from '../../constants/routes.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { SPACING } from '../../theme.js';
import { PanelPicture, WELCOME_PANELS } from './WelcomePanels.js';

/** The heights needed below the picture, at the normal text size. */
const TEXTS_HEIGHT = 170;
const BUTTONS_HEIGHT = 160;
const MIN_PICTURE_RATIO = 0.22;

function WelcomePanel({ panel }) {
  const { colors } = useTheme();
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textAreaHeight = BUTTONS_HEIGHT + TEXTS_HEIGHT * fontScale + insets.bottom;
  const heroHeight = Math.max(height * MIN_PICTURE_RATIO, height - textAreaHeight);
  const availableSize = Math.min(width * 0.8, heroHeight - insets.top - SPACING.lg);
  return (
    <ScrollView style={{ width }} bounces={false} persistentScrollbar>
      <View
        style={[
          styles.hero,
          { height: heroHeight, paddingTop: insets.top, backgroundColor: colors.primaryContainer },
        ]}
      >
        <PanelPicture Picture={panel.Picture} availableSize={availableSize} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="headlineMedium" isCentered style={styles.title}>
          {panel.title}
        </AppText>
        <AppText tone="onSurfaceVariant" isCentered>
          {panel.message}
        </AppText>
      </View>
    </ScrollView>
  );
}

function PageDots({ pageIndex, onSelect }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={styles.dots}>
      {WELCOME_PANELS.map(({ title }, index) => (
        <Touchable
          key={title}
          role="tab"
          aria-label={`Page ${index + 1} of ${WELCOME_PANELS.length}`}
          aria-selected={index === pageIndex}
          hitSlop={SPACING.sm}
          onPress={() => onSelect(index)}
          style={styles.dotTarget}
        >
          <View
            style={[
              styles.dot,
              index === pageIndex
                ? { width: 22, backgroundColor: colors.primary }
                : { backgroundColor: colors.outlineVariant },
            ]}
          />
        </Touchable>
      ))}
    </View>
  );
}

export function WelcomeScreen({ navigation }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const markWelcomeSeen = useAppStore('preferences', (state) => state.markWelcomeSeen);
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);

  function finishWelcome(routeNames) {
    markWelcomeSeen();
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map((name) => ({ name })),
    });
  }

  return (
    <View style={[styles.screen, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {WELCOME_PANELS.map((panel) => (
          <WelcomePanel key={panel.title} panel={panel} />
        ))}
      </ScrollView>
      <PageDots
        pageIndex={pageIndex}
        onSelect={(index) => pagerRef.current.scrollTo({ x: index * width })}
      />
      <View style={styles.actions}>
        <AppButton label="Start scanning" onPress={() => finishWelcome([ROUTES.tabs])} />
        <AppButton
          mode="text"
          label="Sign in"
          onPress={() => finishWelcome([ROUTES.tabs, ROUTES.signIn])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  texts: { gap: SPACING.sm, paddingHorizontal: SPACING.xxl, paddingTop: SPACING.xxl },
  title: { maxWidth: 300, alignSelf: 'center' },
  dots: { flexDirection: 'row', justifyContent: 'center', paddingBottom: SPACING.sm },
  dotTarget: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  dot: { width: 8, height: 8, borderRadius: 4 },
  actions: { gap: SPACING.xs, paddingHorizontal: SPACING.xxl },
});
