import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, toneColors, typography, type Tone } from '@/constants/theme';
import { bindShortWords } from '@/lib/i18n/bindShortWords';

type TextVariant = keyof typeof typography;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `neutral` is the secondary text colour, and the default for `secondary` and `caption`. */
  tone?: Tone;
  isCentered?: boolean;
}

export const MAX_BODY_FONT_SCALE = 2;

/** Text that is already large grows less with the system text size, as in the system's own apps. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  numeral: 1.15,
  title: 1.3,
  heading: 1.6,
};

export function AppText({
  variant = 'body',
  tone,
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const defaultColor =
    variant === 'secondary' || variant === 'caption' ? colors.secondaryText : colors.primaryText;
  const color = tone ? toneColors[tone].foreground : defaultColor;
  // Selectable text is copied, so it keeps its characters.
  const shouldBindWords = typeof children === 'string' && !textProps.selectable;
  return (
    <Text
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_BODY_FONT_SCALE}
      style={[styles[variant], { color }, isCentered && styles.centered, style]}
      {...textProps}
    >
      {shouldBindWords ? bindShortWords(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
