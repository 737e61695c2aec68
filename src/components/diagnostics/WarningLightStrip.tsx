import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  getLightAppearance,
  LIGHT_ICONS,
  LIGHT_TONES,
} from '@/components/diagnostics/warningLightAppearance';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/RowGroup';
import { colors, radii, spacing, toneColors } from '@/constants/theme';
import { WARNING_LIGHTS } from '@/lib/catalog/dtc/warningLights';
import type { Scan } from '@/lib/db/scans';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import {
  getWarningLightState,
  type WarningLightState,
} from '@/lib/operations/diagnostics/warningLightStates';

/** Unlit symbols fill the strip up to this count, so that it reads as a dashboard. */
const MIN_LIGHT_COUNT = 5;
const SYMBOL_SIZE = 52;
/** Wider than the usual names, so that the symbols are evenly spaced. */
const MIN_LIGHT_WIDTH = 68;

/** Only a light that the car reports as on looks lit. */
const SYMBOL_COLORS = {
  on: colors.statusDanger,
  related: colors.primaryText,
  unrelated: colors.inactiveIcon,
};

function WarningLightButton({
  scanId,
  state,
}: {
  scanId: string;
  state: WarningLightState;
}): ReactElement {
  const { formatMessage } = useLocalizer();
  const { light, faults } = state;
  const appearance = getLightAppearance(state);
  const tone = LIGHT_TONES[appearance];
  const name = formatMessage(`faultGuidance.lightBadges.${light}`);
  return (
    <HapticPressable
      aria-label={`${name}. ${formatMessage(`diagnostics.lights.${appearance}.title`)}`}
      onPress={() =>
        router.navigate({ pathname: '/diagnose/warning-light', params: { scanId, light } })
      }
      style={styles.light}
    >
      <View style={[styles.symbol, styles[appearance]]}>
        <Icon name={LIGHT_ICONS[light]} size={26} color={SYMBOL_COLORS[appearance]} />
      </View>
      <AppText variant="secondary" style={styles.name}>
        {formatMessage(`faultGuidance.lights.${light}`)}
      </AppText>
      {appearance !== 'unrelated' && (
        <AppText variant="badge" tone={tone}>
          {appearance === 'on'
            ? formatMessage('diagnostics.lights.lit')
            : formatMessage('diagnostics.module.faultCount', { count: faults.length })}
        </AppText>
      )}
    </HapticPressable>
  );
}

export function WarningLightStrip({ scan }: { scan: Scan }): ReactElement {
  const { formatMessage } = useLocalizer();
  const states = WARNING_LIGHTS.map((light) => getWarningLightState(scan, light));
  const selectStates = (appearance: keyof typeof LIGHT_TONES): WarningLightState[] =>
    states.filter((state) => getLightAppearance(state) === appearance);
  const relevantStates = [...selectStates('on'), ...selectStates('related')];
  const shownStates = [...relevantStates, ...selectStates('unrelated')].slice(
    0,
    Math.max(MIN_LIGHT_COUNT, relevantStates.length),
  );
  return (
    <View>
      <SectionTitle title={formatMessage('diagnostics.lights.title')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.lights}
      >
        {shownStates.map((state) => (
          <WarningLightButton key={state.light} scanId={scan.id} state={state} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.screen },
  lights: {
    flexGrow: 1,
    justifyContent: 'space-around',
    paddingHorizontal: spacing.small,
    paddingTop: spacing.gap,
    paddingBottom: spacing.tiny,
  },
  light: { minWidth: MIN_LIGHT_WIDTH, alignItems: 'center', paddingHorizontal: 3 },
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.tiny,
  },
  on: {
    backgroundColor: toneColors.danger.background,
    boxShadow: `0 0 12px ${toneColors.danger.border}`,
  },
  related: {
    backgroundColor: colors.surface,
    borderWidth: 1.5,
    borderColor: toneColors.warning.border,
  },
  unrelated: { backgroundColor: colors.surface },
  name: { fontSize: 12 },
});
