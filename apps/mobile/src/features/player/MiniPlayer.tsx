import { LinearGradient } from 'expo-linear-gradient';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CoverThumbnail } from '@/components/CoverArt';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { openItem } from '@/features/navigation/openItem';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createThemedStyles, gradients, MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/theme';

import { stopPlayback, skipBy, togglePlayback } from './playbackThunks';
import { PlayButton } from './PlayButton';
import {
  isActiveStatus,
  selectItemPositionSec,
  selectItemStatus,
  selectTrack,
  selectTrackCaption,
} from './playerSelectors';
import { openQueue } from './queueThunks';
import { SkipButton } from './SkipButton';
import { computeItemProgress, type Track } from './tracks';

/** The progress line moves in steps of 1 / PROGRESS_STEP_COUNT, not on every tick. */
const PROGRESS_STEP_COUNT = 200;

/** Hidden while the player holds `excludedItemId`, whose screen has its own controls. */
export function MiniPlayer({ excludedItemId }: { excludedItemId?: string }) {
  const track = useAppSelector(selectTrack);
  return track && track.card.id !== excludedItemId ? <TrackBar track={track} /> : null;
}

function TrackBar({ track }: { track: Track }) {
  const { card } = track;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectItemStatus(state, card.id));
  const caption = useAppSelector(selectTrackCaption);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };

  return (
    <LinearGradient
      testID="mini-player"
      colors={gradients.promotion}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.bar}
    >
      <Touchable
        aria-label={`Now playing: ${card.title}, ${caption}`}
        accessibilityHint="Long press to open the queue"
        onPress={() => openItem(card.id)}
        onLongPress={openQueue}
        style={styles.summary}
      >
        <CoverThumbnail item={card} size={42} />
        <View style={styles.text}>
          <AppText variant="controlLabel" color="inverseForeground" {...textProps}>
            {card.title}
          </AppText>
          <AppText variant="caption" color="inverseForegroundSubtle" {...textProps}>
            {caption}
          </AppText>
        </View>
      </Touchable>
      {isActiveStatus(status) ? (
        <SkipButton
          direction="forward"
          iconSize={28}
          color="inverseForeground"
          onSkip={(offsetSec) => dispatch(skipBy(offsetSec))}
        />
      ) : (
        <IconButton
          icon={X}
          label="Close player"
          variant="plain"
          size={44}
          color="inverseForegroundSubtle"
          onPress={() => dispatch(stopPlayback())}
        />
      )}
      <PlayButton
        isInverse
        status={status}
        size={38}
        onPress={() => dispatch(togglePlayback(card))}
      />
      <ProgressLine track={track} />
    </LinearGradient>
  );
}

function ProgressLine({ track }: { track: Track }) {
  const styles = useStyles();
  const step = useAppSelector((state) => {
    const progress = computeItemProgress(track, selectItemPositionSec(state, track.card));
    return Math.round(progress * PROGRESS_STEP_COUNT);
  });
  return <View style={[styles.progress, { width: `${(step / PROGRESS_STEP_COUNT) * 100}%` }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginHorizontal: spacing.gap,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingRight: spacing.gap,
    borderRadius: radii.compactCard,
    overflow: 'hidden',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  text: { flex: 1 },
  progress: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    height: 3,
    backgroundColor: colors.premiumBackground,
  },
}));
