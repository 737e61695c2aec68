import { useId, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Svg, { Circle, Defs, Ellipse, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg';

import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import type { ArtworkBodyStyle } from '@/components/ui/vehicleShapes';
import { colors, spacing } from '@/constants/theme';

/** Fills its parent with the amber glow and the dot grid. */
export function HeroBackdrop(): ReactElement {
  const idPrefix = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={`${idPrefix}glow`}>
            <Stop offset={0} stopColor={colors.primaryAction} stopOpacity={0.34} />
            <Stop offset={0.55} stopColor={colors.primaryAction} stopOpacity={0.15} />
            <Stop offset={1} stopColor={colors.primaryAction} stopOpacity={0} />
          </RadialGradient>
          <Pattern id={`${idPrefix}dots`} width={20} height={20} patternUnits="userSpaceOnUse">
            <Circle cx={10} cy={10} r={1} fill={colors.primaryAction} fillOpacity={0.14} />
          </Pattern>
        </Defs>
        <Ellipse cx="50%" cy="50%" rx="75%" ry="50%" fill={`url(#${idPrefix}glow)`} />
        <Rect width="100%" height="100%" fill={`url(#${idPrefix}dots)`} />
      </Svg>
    </View>
  );
}

interface HeroProps {
  bodyStyle: ArtworkBodyStyle;
  artworkWidth?: DimensionValue;
  style?: StyleProp<ViewStyle>;
  /** Shown above the vehicle, such as its name. */
  children?: ReactNode;
}

/** Extends over the screen padding to both edges. */
export function Hero({
  bodyStyle,
  artworkWidth = '88%',
  style,
  children,
}: HeroProps): ReactElement {
  return (
    <View style={[styles.hero, style]}>
      <HeroBackdrop />
      {children ? <View style={styles.header}>{children}</View> : null}
      <VehicleArtwork bodyStyle={bodyStyle} width={artworkWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'center',
    gap: spacing.screen,
    marginHorizontal: -spacing.screen,
    paddingVertical: spacing.gap,
  },
  header: { paddingHorizontal: spacing.screen + spacing.tiny },
});
