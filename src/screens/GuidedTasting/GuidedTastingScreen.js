import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { BottomBar } from '../../components/BottomBar.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { Icon } from '../../components/Icon.js';
import { IconAction } from '../../components/IconAction.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { StepProgress } from '../../components/StepProgress.js';
import { ROUTES } from '../../constants/routes.js';
import { toggleItem } from '../../domain/toggleItem.js';
import { GUTTER, RADIUS, SPACING } from '../../theme.js';
import { FlavorTagPicker } from '../Rating/FlavorTagPicker.js';
import { formatTastingNote, TASTING_STEPS } from './tastingSteps.js';

function StepQuestion({ step, selectedAnswers, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={styles.question}>
      <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={step.icon} size={44} tone="primary" />
      </View>
      <AppText role="heading" variant="displaySmall">
        {step.name}
      </AppText>
      <AppText variant="bodyLarge" tone="onSurfaceVariant" isCentered>
        {step.instruction}
      </AppText>
      <ChipRow style={styles.answers}>
        {step.answers.map((answer) => (
          <Chip
            key={answer}
            label={answer}
            isSelected={selectedAnswers.includes(answer)}
            icon={selectedAnswers.includes(answer) ? 'check' : undefined}
            onPress={() => onChange(toggleItem(selectedAnswers, answer))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** Walks through a tasting, then opens Rate and note with the flavors and answers filled in. */
export function GuidedTastingScreen({ navigation, route }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [stepIndex, setStepIndex] = useState(0);
  const [answersByStep, setAnswersByStep] = useState({});
  const [flavorTags, setFlavorTags] = useState([]);
  const isFinishedRef = useRef(false);
  const step = TASTING_STEPS[stepIndex];
  const isLastStep = stepIndex === TASTING_STEPS.length - 1;
  const note = formatTastingNote(answersByStep);

  function finishTasting() {
    isFinishedRef.current = true;
    navigation.replace(ROUTES.rating, { barId: route.params.barId, flavorTags, note });
  }

  return (
    <Screen isModal>
      <ScreenHeader isModal title="Guided tasting" />
      <StepProgress
        completedCount={stepIndex + 1}
        stepCount={TASTING_STEPS.length}
        label={`Step ${stepIndex + 1} of ${TASTING_STEPS.length}`}
        style={styles.progress}
      />
      <ScreenScrollView
        key={step.name}
        contentContainerStyle={!step.hasFlavorPicker && styles.centered}
      >
        <StepQuestion
          step={step}
          selectedAnswers={answersByStep[step.name] ?? []}
          onChange={(answers) => setAnswersByStep({ ...answersByStep, [step.name]: answers })}
        />
        {step.hasFlavorPicker && <FlavorTagPicker value={flavorTags} onChange={setFlavorTags} />}
      </ScreenScrollView>
      <BottomBar>
        {stepIndex > 0 && (
          <IconAction
            icon="arrow-left"
            label="Previous step"
            onPress={() => setStepIndex(stepIndex - 1)}
          />
        )}
        <AppButton
          label={isLastStep ? 'Rate this bar' : 'Next'}
          style={styles.next}
          onPress={isLastStep ? finishTasting : () => setStepIndex(stepIndex + 1)}
        />
      </BottomBar>
      <DiscardGuard isDirty={note !== '' || flavorTags.length > 0} isSavedRef={isFinishedRef} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: GUTTER.detail, marginBottom: SPACING.sm },
  centered: { justifyContent: 'center' },
  question: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
  badge: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  answers: { justifyContent: 'center', marginTop: SPACING.xs },
  next: { flex: 1 },
});
