import type { ReactNode } from 'react';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';

import { fonts } from '../constants/theme';

const LETTER_ANGLE_DEGREES = 13;
const MAX_ARC_DEGREES = 165;
const RING_FONT_SIZE = 9;
const RING_TEXT_RADIUS = 36;

interface RingTextProps {
  text: string;
  side: 'top' | 'bottom';
}

function RingText({ text, side }: RingTextProps): ReactNode {
  const letters = Array.from(text.normalize().toUpperCase());
  const scale = Math.min(1, MAX_ARC_DEGREES / (letters.length * LETTER_ANGLE_DEGREES));
  const fontSize = RING_FONT_SIZE * scale;
  const direction = side === 'top' ? 1 : -1;
  return letters.map((letter, index) => (
    <SvgText
      key={index}
      y={-direction * RING_TEXT_RADIUS + fontSize * 0.36}
      transform={`rotate(${direction * (index - (letters.length - 1) / 2) * LETTER_ANGLE_DEGREES * scale})`}
      fontFamily={fonts.semibold}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {letter}
    </SvgText>
  ));
}

interface PostmarkShapeProps {
  topText: string;
  centerText: string;
  bottomText: string;
  color: string;
  rotationDegrees?: number;
}

/** A postmark of diameter 100 around the origin, for use inside an Svg. */
export function PostmarkShape({
  topText,
  centerText,
  bottomText,
  color,
  rotationDegrees = -12,
}: PostmarkShapeProps): ReactNode {
  return (
    <G transform={`rotate(${rotationDegrees})`} fill={color}>
      <G fill="none" stroke={color}>
        <Circle r={48.5} strokeWidth={2} />
        <Circle r={45} strokeWidth={0.75} />
        <Circle r={27} strokeWidth={1} strokeDasharray="2 3" />
      </G>
      <RingText text={topText} side="top" />
      <SvgText y={8} fontFamily={fonts.title} fontSize={23} textAnchor="middle">
        {centerText}
      </SvgText>
      <RingText text={bottomText} side="bottom" />
    </G>
  );
}

interface PostmarkProps extends PostmarkShapeProps {
  size: number;
}

export function Postmark({ size, ...props }: PostmarkProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <PostmarkShape {...props} />
    </Svg>
  );
}
