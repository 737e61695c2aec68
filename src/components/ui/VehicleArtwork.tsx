import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { VEHICLE_SHAPES, type ArtworkBodyStyle } from '@/components/ui/vehicleShapes';
import { artworkColors, colors } from '@/constants/theme';

const GROUND_Y = 222;
const SPOKE_ANGLES = [0, 72, 144, 216, 288];
const WHEEL_ARCH_CLEARANCE = 12;

function Wheel({ centerX, radius }: { centerX: number; radius: number }): ReactElement {
  const rimRadius = radius - 12;
  const spokePair = `M-1.7 -7 L-5.3 ${-rimRadius} M1.7 -7 L5.3 ${-rimRadius}`;
  return (
    <G transform={`translate(${centerX} ${GROUND_Y - radius})`}>
      <Circle r={radius} fill={artworkColors.tyre} stroke={artworkColors.tyreEdge} />
      <Circle r={radius - 21} fill={artworkColors.brakeDisc} />
      <G stroke={artworkColors.rim} strokeWidth={2}>
        {SPOKE_ANGLES.map((angle) => (
          <Path key={angle} d={spokePair} transform={`rotate(${angle})`} strokeWidth={3} />
        ))}
        <Circle r={rimRadius} fill="none" />
        <Circle r={7} fill={artworkColors.brakeDisc} />
      </G>
    </G>
  );
}

function Gradients({ idPrefix }: { idPrefix: string }): ReactElement {
  return (
    <Defs>
      <LinearGradient id={`${idPrefix}paint`} x1="0" y1="0" x2="0" y2="1">
        <Stop offset={0} stopColor={artworkColors.paintHighlight} />
        <Stop offset={0.46} stopColor={artworkColors.paint} />
        <Stop offset={0.56} stopColor={artworkColors.paintShade} />
        <Stop offset={1} stopColor={artworkColors.paintShadow} />
      </LinearGradient>
      <LinearGradient id={`${idPrefix}outline`} x1="0" y1="0" x2="0" y2="1">
        <Stop offset={0} stopColor={artworkColors.outline} />
        <Stop offset={0.6} stopColor={colors.primaryAction} stopOpacity={0.7} />
        <Stop offset={1} stopColor={colors.primaryAction} stopOpacity={0.12} />
      </LinearGradient>
      <LinearGradient id={`${idPrefix}glass`} x1="0" y1="0" x2="1" y2="1">
        <Stop offset={0} stopColor={artworkColors.glassShadow} />
        <Stop offset={1} stopColor={artworkColors.glassHighlight} />
      </LinearGradient>
      <RadialGradient id={`${idPrefix}shadow`}>
        <Stop offset={0.55} stopColor={artworkColors.shadow} stopOpacity={0.85} />
        <Stop offset={1} stopColor={artworkColors.shadow} stopOpacity={0} />
      </RadialGradient>
    </Defs>
  );
}

interface VehicleArtworkProps {
  bodyStyle: ArtworkBodyStyle;
  width?: DimensionValue;
}

export const VehicleArtwork = memo(function VehicleArtwork({
  bodyStyle,
  width = '100%',
}: VehicleArtworkProps): ReactElement {
  const idPrefix = useId();
  const shape = VEHICLE_SHAPES[bodyStyle];
  const { rearX, frontX, radius } = shape.wheels;
  const archRadius = radius + WHEEL_ARCH_CLEARANCE;
  const underbody = {
    ...shape.underbody,
    x: rearX - archRadius,
    width: frontX - rearX + 2 * archRadius,
  };
  return (
    <View aria-hidden style={[styles.frame, { width }]}>
      <Svg viewBox="0 0 640 240" width="100%" height="100%">
        <Gradients idPrefix={idPrefix} />
        <Ellipse cx={320} cy={GROUND_Y} rx={320} ry={14} fill={`url(#${idPrefix}shadow)`} />
        <Rect {...underbody} fill={artworkColors.shadow} />
        <G strokeWidth={1.5} strokeLinejoin="round" strokeLinecap="round">
          <Path
            d={shape.body}
            fill={`url(#${idPrefix}paint)`}
            stroke={`url(#${idPrefix}outline)`}
            strokeWidth={2}
          />
          <Path
            d={shape.glass}
            fill={`url(#${idPrefix}glass)`}
            stroke={colors.primaryAction}
            strokeOpacity={0.55}
          />
          <Path d={shape.pillars} fill={artworkColors.shadow} />
          <Path d={shape.seams} fill="none" stroke={colors.screenBackground} opacity={0.6} />
          <Path d={shape.shoulderLine} fill="none" stroke={artworkColors.outline} opacity={0.3} />
          <Path d={shape.handles} stroke={artworkColors.handle} strokeWidth={5} />
          <Rect
            {...shape.mirror}
            width={24}
            height={14}
            rx={6}
            fill={artworkColors.paintHighlight}
            stroke={artworkColors.paintShade}
          />
          <Path d={shape.headlight} fill={artworkColors.headlight} />
          <Path d={shape.tailLight} fill={artworkColors.tailLight} />
          <Wheel centerX={rearX} radius={radius} />
          <Wheel centerX={frontX} radius={radius} />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { aspectRatio: 640 / 240, maxWidth: 480, alignSelf: 'center' },
});
