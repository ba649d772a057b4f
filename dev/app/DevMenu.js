import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppButton } from '../../src/components/AppButton.js';
import { Chip } from '../../src/components/Chip.js';
import { ChipRow } from '../../src/components/ChipRow.js';
import { Icon } from '../../src/components/Icon.js';
import { Section } from '../../src/components/Section.js';
import { Screen } from '../../src/components/Screen.js';
import { SheetContent } from '../../src/components/SheetContent.js';
import { Touchable } from '../../src/components/Touchable.js';
import { listDevSettings } from './listDevSettings.js';

/** A small handle in the screen's left margin that opens the switches of the fakes. */
export function DevMenu({ device }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [selectedLabels, setSelectedLabels] = useState({});

  function selectOption(setting, label) {
    setSelectedLabels({ ...selectedLabels, [setting.title]: label });
    setting.apply(setting.options[label]);
  }

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.primaryContainer }]}
      >
        <Icon name="wrench-outline" size={11} tone="primary" />
      </Touchable>
    );
  }
  return (
    <Screen style={StyleSheet.absoluteFill}>
      <AppButton mode="text" label="Close dev menu" onPress={() => setIsOpen(false)} />
      <SheetContent>
        {listDevSettings(device).map((setting) => (
          <Section key={setting.title} title={setting.title}>
            <ChipRow>
              {Object.keys(setting.options).map((label, index, labels) => (
                <Chip
                  key={label}
                  label={label}
                  isSelected={label === (selectedLabels[setting.title] ?? labels[0])}
                  onPress={() => selectOption(setting, label)}
                />
              ))}
            </ChipRow>
          </Section>
        ))}
      </SheetContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '70%',
    width: 14,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
  },
});
