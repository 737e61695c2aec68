import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openProcedure } from '@/components/procedures/openProcedure';
import { ProcedureBadges } from '@/components/procedures/ProcedureBadges';
import { PROCEDURE_ICONS } from '@/components/procedures/procedureIcons';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { IconTile } from '@/components/ui/IconTile';
import { RowChevron } from '@/components/ui/RowChevron';
import { colors, spacing } from '@/constants/theme';
import type { ProcedureBinding } from '@/lib/catalog/procedures/procedureBinding';
import { summarizePreconditions } from '@/lib/documents/procedureTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function ProcedureRow({ binding }: { binding: ProcedureBinding }): ReactElement {
  const localizer = useLocalizer();
  const { procedure } = binding;
  return (
    <HapticPressable
      onPress={() => openProcedure(procedure)}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <IconTile icon={PROCEDURE_ICONS[procedure]} />
      <View style={styles.texts}>
        <View style={styles.header}>
          <AppText variant="label" style={styles.texts}>
            {localizer.formatMessage(`procedures.flows.${procedure}.name`)}
          </AppText>
          <RowChevron />
        </View>
        <AppText variant="secondary" style={styles.preconditions}>
          {summarizePreconditions(localizer, procedure)}
        </AppText>
        <ProcedureBadges binding={binding} />
      </View>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap, padding: spacing.card },
  pressed: { backgroundColor: colors.pressedOverlay },
  texts: { flex: 1 },
  preconditions: { marginTop: spacing.line, marginBottom: spacing.small },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
