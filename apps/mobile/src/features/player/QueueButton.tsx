import ListMusic from 'lucide-react-native/icons/list-music';

import { PillButton } from '@/components/PillButton';
import { formatCount } from '@/formatting';
import { useAppSelector } from '@/store/hooks';

import { selectQueue } from './playerSelectors';
import { openQueue } from './queueThunks';

export function QueueButton() {
  const itemCount = useAppSelector((state) => selectQueue(state).length);
  return (
    <PillButton
      icon={ListMusic}
      label={itemCount > 0 ? `${itemCount} next` : 'Queue'}
      accessibilityLabel={`Queue, ${formatCount(itemCount, 'item')}`}
      onPress={openQueue}
    />
  );
}
