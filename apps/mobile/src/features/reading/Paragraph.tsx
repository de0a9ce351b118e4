import { use, useRef } from 'react';
import { Pressable, Text, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/AppText';
import { createThemedStyles, durations } from '@/theme';

import { SegmentHighlightsContext } from './HighlightScope';
import { limitPassageEnd } from './sentences';
import { buildTextSpans, joinRuns, type TextRun } from './textSpans';
import { useReadingTextStyle } from './useReadingTextStyle';

const ACCESSIBILITY_ACTIONS = [{ name: 'highlight', label: 'Highlight this paragraph' }];

interface ParagraphProps {
  runs: readonly TextRun[];
  /** Multiplies the user's font size. */
  scale?: number;
}

/**
 * Body text. In a HighlightScope, a long press highlights the sentence under the finger, or the
 * paragraph when it is beside the text, and a tap opens a saved highlight.
 */
export function Paragraph({ runs, scale }: ParagraphProps) {
  const styles = useStyles();
  const textStyle = useReadingTextStyle(scale);
  const scope = use(SegmentHighlightsContext);
  const spanElementsRef = useRef<unknown[]>([]);
  const spans = buildTextSpans(runs, scope?.highlights ?? []);

  const findSpan = ({ target }: GestureResponderEvent) =>
    spans[spanElementsRef.current.indexOf(target)];

  function highlightParagraph() {
    const text = joinRuns(runs);
    const end = limitPassageEnd(text, { start: 0, end: text.length });
    scope?.highlightPassage(text.slice(0, end).trim());
  }

  function handleLongPress(event: GestureResponderEvent) {
    const span = findSpan(event);
    if (span) scope?.highlightPassage(span.highlight?.text ?? span.sentence);
    else highlightParagraph();
  }

  function handlePress(event: GestureResponderEvent) {
    const highlight = findSpan(event)?.highlight;
    if (highlight) scope?.highlightPassage(highlight.text);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      delayLongPress={durations.longPress}
      onLongPress={handleLongPress}
      onPress={handlePress}
    >
      <AppText
        color="foregroundStrong"
        accessibilityActions={scope ? ACCESSIBILITY_ACTIONS : undefined}
        onAccessibilityAction={highlightParagraph}
        style={textStyle}
      >
        {spans.map(({ start, text, style, onPress, highlight }, index) => (
          <Text
            key={start}
            ref={(element) => void (spanElementsRef.current[index] = element)}
            testID={highlight && 'highlighted-text'}
            role={onPress && 'link'}
            onPress={onPress}
            style={[style, highlight && styles.highlighted]}
          >
            {text}
          </Text>
        ))}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlighted: { color: colors.foregroundStrong, backgroundColor: colors.highlightBackground },
}));
