import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

const MAX_BAR_HEIGHT = 26;
const MIN_BAR_HEIGHT = 4;

interface WaveformProps {
  /** Amplitudes from 0 to 1. */
  peaks: readonly number[];
  playedBarCount: number;
}

export const Waveform = memo(function Waveform({ peaks, playedBarCount }: WaveformProps) {
  const styles = useStyles();
  return (
    <View testID="waveform" style={styles.waveform}>
      {peaks.map((peak, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < playedBarCount && styles.playedBar,
            { height: Math.max(MIN_BAR_HEIGHT, peak * MAX_BAR_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  waveform: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 2.5 },
  bar: { flex: 1, borderRadius: radii.full, backgroundColor: colors.inputOutline, opacity: 0.45 },
  playedBar: { backgroundColor: colors.progressForeground, opacity: 1 },
}));
