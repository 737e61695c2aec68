import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type AccessibilityProps,
  type ViewProps,
} from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Surface } from '@/components/ui/Surface';
import { colors, radii, sizes, spacing } from '@/constants/theme';

interface ChipProps extends AccessibilityProps, Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  trailingIcon,
  ...pressableProps
}: ChipProps): ReactElement {
  const color = isSelected ? colors.screenBackground : colors.primaryText;
  return (
    <HapticPressable onPress={onPress} style={styles.touchTarget} {...pressableProps}>
      <Surface style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="secondary" numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={sizes.badgeIcon} color={color} />}
      </Surface>
    </HapticPressable>
  );
}

interface FilterChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  /** `scroll` is one line that extends to the screen edges. `wrap` stays inside its parent. */
  layout?: 'scroll' | 'wrap';
  accessibilityLabel?: string;
}

export function FilterChips<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  layout = 'scroll',
  accessibilityLabel,
}: FilterChipsProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Partial<Record<Value, number>>>({});
  const selectedCenter = selectedValue === null ? undefined : chipCenters[selectedValue];

  useEffect(() => {
    if (selectedCenter === undefined || viewportWidth === 0) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - viewportWidth / 2) });
  }, [selectedCenter, viewportWidth]);

  const chips = (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.row, styles[layout]]}>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          onLayout={({ nativeEvent: { layout: frame } }) =>
            setChipCenters((centers) => ({ ...centers, [value]: frame.x + frame.width / 2 }))
          }
        />
      ))}
    </View>
  );
  if (layout === 'wrap') return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.screen,
    marginVertical: -spacing.tiny,
  },
  row: { flexDirection: 'row', columnGap: spacing.small },
  scroll: { paddingHorizontal: spacing.screen },
  wrap: { flexWrap: 'wrap' },
  touchTarget: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.card,
    paddingVertical: 7,
    borderRadius: radii.pill,
  },
  selectedChip: { backgroundColor: colors.primaryAction },
  label: { flexShrink: 1, fontWeight: '600' },
});
