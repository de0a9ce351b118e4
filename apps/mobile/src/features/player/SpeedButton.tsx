import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { OptionSheet } from '@/components/OptionSheet';
import { Touchable } from '@/components/Touchable';
import { formatPlaybackRate, PLAYBACK_RATE_OPTIONS } from '@/features/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createThemedStyles, MIN_TOUCH_TARGET, radii } from '@/theme';

import { selectItemRate } from './playerSelectors';
import { rateChanged } from './playerSlice';

export const SIDE_CONTROL_WIDTH = 50;

/** Sets the speed of one item. Other items play at the default speed from Settings. */
export function SpeedButton({ itemId, isInverse }: { itemId: string; isInverse?: boolean }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const rate = useAppSelector((state) => selectItemRate(state, itemId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`Playback speed, ${formatPlaybackRate(rate)}`}
        haptic="light"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, isInverse && styles.inverseButton]}
      >
        <AppText
          variant="controlLabel"
          color={isInverse ? 'inverseForeground' : undefined}
          maxFontSizeMultiplier={1.15}
        >
          {formatPlaybackRate(rate)}
        </AppText>
      </Touchable>
      <OptionSheet
        title="Playback speed"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={PLAYBACK_RATE_OPTIONS}
        value={rate}
        onChange={(nextRate) => dispatch(rateChanged({ itemId, rate: nextRate }))}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: SIDE_CONTROL_WIDTH,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  inverseButton: { borderWidth: 0, backgroundColor: colors.backdrop },
}));
