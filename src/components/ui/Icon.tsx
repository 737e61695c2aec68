import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ICONS, type IconDefinition, type IconName } from '@/components/ui/icons';
import { colors, sizes, toneColors, type Tone } from '@/constants/theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A theme colour that is not a tone. */
  color?: string;
}

/** Hidden from screen readers: the control or row around an icon carries the label. */
export function Icon({
  name,
  size = sizes.icon,
  tone,
  color = colors.primaryText,
}: IconProps): ReactElement {
  const { material, sfSymbol }: IconDefinition = ICONS[name];
  const tintColor = tone ? toneColors[tone].foreground : color;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {Platform.OS === 'ios' && sfSymbol ? (
        <Image
          source={`sf:${sfSymbol}`}
          tintColor={tintColor}
          contentFit="contain"
          style={styles.symbol}
        />
      ) : (
        <MaterialCommunityIcons name={material} size={size} color={tintColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  // Material glyphs include a margin and SF Symbols do not.
  symbol: { width: '85%', height: '85%' },
});
