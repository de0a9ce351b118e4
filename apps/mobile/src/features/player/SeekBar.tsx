import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { LinearProgress } from '@/components/LinearProgress';
import { formatTimestamp } from '@/formatting';
import {
  createThemedStyles,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  type ColorName,
} from '@/theme';

import { useClockValue, type MediaClock } from './mediaClock';
import { clampPosition } from './tracks';
import { Waveform } from './Waveform';

const ACCESSIBILITY_STEP_SEC = 15;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A drag scrubs after this horizontal distance, and scrolls the screen after this vertical one. */
const DRAG_THRESHOLD = 6;
const THUMB_SIZE = 14;
const MARKER_SIZE = 6;

interface SeekBarProps {
  clock: MediaClock;
  durationSec: number;
  onSeek: (positionSec: number) => void;
  /** Draws a waveform in place of the plain bar. */
  peaks?: readonly number[] | null;
  markerSeconds?: readonly number[];
  /** Puts the times beside the bar instead of below it. */
  isInline?: boolean;
  /** For a bar over a video. */
  isInverse?: boolean;
}

export function SeekBar(props: SeekBarProps) {
  const { clock, durationSec, onSeek, peaks, markerSeconds = [], isInline, isInverse } = props;
  const styles = useStyles();
  const clockSec = useClockValue(clock, Math.floor);
  const { gesture, scrubSec, setWidth } = useScrubGesture(durationSec, onSeek);
  const positionSec = scrubSec ?? clockSec;
  const getFraction = (seconds: number) => (durationSec ? Math.min(1, seconds / durationSec) : 0);
  const progress = getFraction(positionSec);

  const labelColor = isInverse ? 'inverseForeground' : 'foregroundDefault';
  const scrubColor = isInverse ? 'premiumBackground' : 'linkForeground';
  const elapsedLabel = (
    <TimeLabel
      text={formatTimestamp(positionSec)}
      color={scrubSec === null ? labelColor : scrubColor}
    />
  );
  const remainingLabel = (
    <TimeLabel
      text={durationSec ? `−${formatTimestamp(durationSec - positionSec)}` : ''}
      color={labelColor}
    />
  );

  return (
    <View style={isInline && styles.inlineRow}>
      {isInline && elapsedLabel}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label="Playback position"
          aria-valuemin={0}
          aria-valuemax={Math.round(durationSec)}
          aria-valuenow={Math.round(positionSec)}
          aria-valuetext={`${formatTimestamp(positionSec)} of ${formatTimestamp(durationSec)}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onSeek(positionSec + ACCESSIBILITY_STEP_SEC * (actionName === 'increment' ? 1 : -1))
          }
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={[styles.target, isInline && styles.inlineTarget]}
        >
          {markerSeconds.map((seconds, index) => (
            <View
              key={index}
              style={[
                styles.marker,
                { top: peaks ? 0 : 7, left: `${getFraction(seconds) * 100}%` },
              ]}
            />
          ))}
          {peaks ? (
            <Waveform peaks={peaks} playedBarCount={Math.ceil(progress * peaks.length)} />
          ) : (
            <>
              <LinearProgress progress={progress} isInverse={isInverse} />
              <View
                style={[
                  styles.thumb,
                  isInverse && styles.inverseThumb,
                  { left: `${progress * 100}%` },
                ]}
              />
            </>
          )}
        </View>
      </GestureDetector>
      {isInline ? (
        remainingLabel
      ) : (
        <View style={styles.times}>
          {elapsedLabel}
          {remainingLabel}
        </View>
      )}
    </View>
  );
}

function TimeLabel({ text, color }: { text: string; color: ColorName }) {
  const styles = useStyles();
  return (
    <AppText
      aria-hidden
      variant="caption"
      color={color}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={styles.time}
    >
      {text}
    </AppText>
  );
}

/** `scrubSec` follows a drag, and `onSeek` is called once when the drag or a tap ends. */
function useScrubGesture(durationSec: number, onSeek: (positionSec: number) => void) {
  const [width, setWidth] = useState(0);
  const [scrubSec, setScrubSec] = useState<number | null>(null);

  const gesture = useMemo(() => {
    const isEnabled = width > 0 && durationSec > 0;
    const getSeconds = (x: number) => clampPosition((x / width) * durationSec, durationSec);
    const finish = ({ x }: { x: number }, isSuccessful: boolean) => {
      if (isSuccessful) onSeek(getSeconds(x));
      setScrubSec(null);
    };
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .enabled(isEnabled)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
        .onUpdate(({ x }) => setScrubSec(getSeconds(x)))
        .onEnd(finish),
      Gesture.Tap().runOnJS(true).enabled(isEnabled).maxDistance(DRAG_THRESHOLD).onEnd(finish),
    );
  }, [durationSec, onSeek, width]);

  return { gesture, scrubSec, setWidth };
}

const useStyles = createThemedStyles(({ colors }) => ({
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  target: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  inlineTarget: { flex: 1 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: colors.markerForeground,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: colors.progressForeground,
  },
  inverseThumb: { backgroundColor: colors.premiumBackground },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.xs },
  time: { fontVariant: ['tabular-nums'] },
}));
