import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Card } from '@/api/generated/schema';
import { OptionSheet } from '@/components/OptionSheet';
import { PillButton } from '@/components/PillButton';
import { formatDuration } from '@/formatting';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { selectSleepTimer } from './playerSelectors';
import { sleepTimerChanged, type SleepTimer } from './playerSlice';

/** A duration in seconds, or a mode. */
type SleepOption = number | 'endOfTrack' | 'off';

const DURATION_OPTIONS = [5, 15, 30, 45, 60].map((minutes) => ({
  value: minutes * 60,
  label: `${minutes} minutes`,
}));

function createSleepTimer(option: SleepOption): SleepTimer | null {
  if (option === 'off') return null;
  if (option === 'endOfTrack') return { kind: option };
  return { kind: 'duration', durationSec: option, remainingSec: option };
}

function describeSleepTimer(timer: SleepTimer | null): { option: SleepOption; label: string } {
  if (!timer) return { option: 'off', label: 'Sleep' };
  if (timer.kind === 'endOfTrack') return { option: timer.kind, label: 'At end' };
  return { option: timer.durationSec, label: formatDuration(timer.remainingSec) };
}

export function SleepTimerButton({ itemType }: { itemType: Card['type'] }) {
  const dispatch = useAppDispatch();
  const { option, label } = useAppSelector(
    (state) => describeSleepTimer(selectSleepTimer(state)),
    shallowEqual,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSet = option !== 'off';

  return (
    <>
      <PillButton
        icon={Moon}
        label={label}
        accessibilityLabel={`Sleep timer, ${isSet ? label : 'off'}`}
        color={isSet ? 'linkForeground' : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet<SleepOption>
        title="Sleep timer"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={[
          { value: 'off', label: 'Off' },
          ...DURATION_OPTIONS,
          { value: 'endOfTrack', label: `End of ${itemType === 'book' ? 'chapter' : 'episode'}` },
        ]}
        value={option}
        onChange={(nextOption) => dispatch(sleepTimerChanged(createSleepTimer(nextOption)))}
      />
    </>
  );
}
