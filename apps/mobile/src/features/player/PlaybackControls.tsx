import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusBanner } from '@/components/StatusBanner';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { PlayButton } from './PlayButton';
import { selectItemFailure } from './playerSelectors';
import { SkipButton } from './SkipButton';
import { SIDE_CONTROL_WIDTH, SpeedButton } from './SpeedButton';
import type { ItemPlayback } from './useItemPlayback';

interface PlaybackControlsProps {
  playback: ItemPlayback;
  isCompact?: boolean;
  /** The button opposite the speed button. */
  trailing?: ReactNode;
}

export function PlaybackControls({ playback, isCompact, trailing }: PlaybackControlsProps) {
  const { card, status, skipBy, toggle } = playback;
  const failure = useAppSelector((state) => selectItemFailure(state, card.id));
  const isOffline = failure?.kind === 'offline';

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <SpeedButton itemId={card.id} />
        <SkipButton direction="back" onSkip={skipBy} />
        <PlayButton status={status} size={isCompact ? 56 : 64} onPress={toggle} />
        <SkipButton direction="forward" onSkip={skipBy} />
        <View style={styles.trailing}>{trailing}</View>
      </View>
      {failure && (
        <StatusBanner
          icon={isOffline ? WifiOff : CircleAlert}
          title={failure.message}
          message={isOffline ? 'Reconnect to keep listening.' : undefined}
          action={{ label: 'Retry', onPress: toggle }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: spacing.xs,
  },
  trailing: { width: SIDE_CONTROL_WIDTH, alignItems: 'flex-end' },
});
