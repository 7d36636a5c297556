import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { certificateColors } from '@/theme/certificate-colors';

/** The certificate is laid out in these units, and scaled to its real width. */
export const DESIGN_WIDTH = 360;

const FRAME_INSET = 9;
const CORNER_RING_RADII = [14, 22, 30, 38, 46];

/** Fills its parent with the paper's frame. The height follows the parent, which grows with long names. */
export function CertificateFrame() {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const designHeight = (height * DESIGN_WIDTH) / width;
  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={StyleSheet.absoluteFill}>
      {width > 0 && (
        <Svg width={width} height={height} viewBox={`0 0 ${DESIGN_WIDTH} ${designHeight}`}>
          <G fill="none" stroke={certificateColors.frame}>
            {CORNER_RING_RADII.map((radius) => (
              <Path
                key={radius}
                strokeWidth={0.5}
                opacity={1 - radius / 56}
                d={`M${FRAME_INSET} ${FRAME_INSET + radius}a${radius} ${radius} 0 0 0 ${radius} ${-radius}
                    M${DESIGN_WIDTH - FRAME_INSET} ${FRAME_INSET + radius}a${radius} ${radius} 0 0 1 ${-radius} ${-radius}`}
              />
            ))}
            <Rect
              x={FRAME_INSET}
              y={FRAME_INSET}
              width={DESIGN_WIDTH - 2 * FRAME_INSET}
              height={designHeight - 2 * FRAME_INSET}
              rx={7}
              strokeWidth={1.2}
            />
          </G>
        </Svg>
      )}
    </View>
  );
}

export function CertificateSeal({ size }: { size: number }) {
  const { seal, paper } = certificateColors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d="M14 26L6 41l8-1 4 7 7-15zM34 26l8 15-8-1-4 7-7-15z" fill={seal} />
      <Circle cx={24} cy={18} r={16} fill={seal} stroke={paper} strokeWidth={2} />
      <Circle cx={24} cy={18} r={11.5} fill="none" stroke={paper} strokeWidth={0.8} />
      <Path d="M24 10.5l2.2 4.9 5.3 0.5-4 3.6 1.2 5.2-4.7-2.7-4.7 2.7 1.2-5.2-4-3.6 5.3-0.5z" fill={paper} />
    </Svg>
  );
}
