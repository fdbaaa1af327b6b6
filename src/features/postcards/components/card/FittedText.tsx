import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, Text, View } from 'react-native';

import type { Rectangle } from '@/lib/shapes';
import { fonts } from '@/shared/constants/theme';
import { getRectangleStyle } from '@/shared/utils/rectangleStyle';

import { cardGeometry } from '../../utils/cardGeometry';
import { isRightToLeft } from '../../utils/cardText';

const { fontSizeStep, textStyles } = cardGeometry;

/** Without `textAlign`, each line starts at the side that its script starts at. */
const VARIANTS = {
  caption: { fontFamily: fonts.title, textAlign: 'center', justifyContent: 'center' },
  message: { fontFamily: fonts.handwriting, textAlign: undefined, justifyContent: 'flex-start' },
  address: { fontFamily: fonts.regular, textAlign: 'left', justifyContent: 'center' },
} as const;

interface FittedTextProps {
  text: string;
  variant: keyof typeof VARIANTS;
  box: Rectangle;
}

interface TextLinesProps extends FittedTextProps {
  fontSize: number;
}

function TextLines({ text, variant, fontSize }: TextLinesProps): ReactNode {
  const { fontFamily, textAlign } = VARIANTS[variant];
  const lineHeight = fontSize * textStyles[variant].lineHeightEm;
  return text.split('\n').map((line, index) => (
    <Text
      key={index}
      allowFontScaling={false}
      textBreakStrategy="simple"
      style={[
        styles.line,
        isRightToLeft(line) && styles.rightToLeft,
        textAlign && { textAlign },
        { fontFamily, fontSize, lineHeight },
      ]}
    >
      {line || ' '}
    </Text>
  ));
}

interface FontSizeProbeProps extends FittedTextProps {
  onFit: (fontSize: number) => void;
}

/** Finds the largest font size that fits `box`, by a binary search on an invisible copy. */
function FontSizeProbe({ onFit, ...props }: FontSizeProbeProps): ReactNode {
  const [range, setRange] = useState({
    min: fontSizeStep,
    max: textStyles[props.variant].maxFontSize,
  });
  if (range.min === range.max) return null;
  const fontSize = Math.ceil((range.min + range.max) / 2 / fontSizeStep) * fontSizeStep;

  function narrowRange({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const nextRange =
      layout.height <= props.box.height
        ? { ...range, min: fontSize }
        : { ...range, max: fontSize - fontSizeStep };
    setRange(nextRange);
    if (nextRange.min === nextRange.max) onFit(nextRange.min);
  }

  return (
    <View key={fontSize} aria-hidden onLayout={narrowRange} style={styles.probe}>
      <TextLines {...props} fontSize={fontSize} />
    </View>
  );
}

/**
 * Sets `text` at the size that the print template chooses. `adjustsFontSizeToFit` would not,
 * because it keeps the line height fixed while the font shrinks.
 */
export function FittedText(props: FittedTextProps): ReactNode {
  const { text, variant, box } = props;
  const [fontSize, setFontSize] = useState<number | null>(null);
  const { justifyContent } = VARIANTS[variant];
  return (
    <View style={[getRectangleStyle(box), { justifyContent, opacity: fontSize === null ? 0 : 1 }]}>
      <TextLines {...props} fontSize={fontSize ?? textStyles[variant].maxFontSize} />
      <FontSizeProbe key={`${box.width}/${text}`} {...props} onFit={setFontSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { color: cardGeometry.colors.text, includeFontPadding: false },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  probe: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0 },
});
