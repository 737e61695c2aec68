import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import {
  SafeAreaProvider,
  SafeAreaView,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { colors, spacing } from '@/constants/theme';

import { CARS } from '../../test/simulator/cars';
import type { DevEnvironment } from '../devEnvironment';
import { PANEL_SECTIONS } from './panelSections';

/** A bar above the app, which it does not overlap, and the full-screen panel that the bar opens. */
export function ScenarioPanel(environment: DevEnvironment): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const carId = useStore(environment.scenarioStore, (scenario) => scenario.car);
  const closePanel = (): void => setIsOpen(false);
  return (
    <View style={styles.bar}>
      <HapticPressable aria-label="Scenario" onPress={() => setIsOpen(true)} style={styles.row}>
        <AppText variant="secondary" numberOfLines={1} style={styles.title}>
          Simulated: {CARS[carId].label}
        </AppText>
        <AppText variant="badge" tone="accent">
          Scenario
        </AppText>
      </HapticPressable>
      <Modal visible={isOpen} animationType="fade" onRequestClose={closePanel}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.panel}>
            <View style={styles.row}>
              <AppText variant="heading" style={styles.title}>
                Scenario
              </AppText>
              <Button variant="text" label="Done" onPress={closePanel} />
            </View>
            <ScrollView contentContainerStyle={styles.sections}>
              {PANEL_SECTIONS.map((Section, index) => (
                <Section key={index} {...environment} />
              ))}
            </ScrollView>
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: initialWindowMetrics?.insets.top, backgroundColor: colors.surfaceRaised },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.small,
  },
  title: { flex: 1 },
  panel: { flex: 1, backgroundColor: colors.screenBackground },
  sections: { gap: spacing.gap, padding: spacing.screen, paddingTop: 0 },
});
