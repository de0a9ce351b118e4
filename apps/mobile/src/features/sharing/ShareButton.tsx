import Share from 'lucide-react-native/icons/share';

import type { Card, SavedHighlight } from '@/api/generated/schema';
import { IconButton } from '@/components/IconButton';

import { useShare } from './useShare';

interface ShareButtonProps {
  card: Card;
  highlight?: SavedHighlight;
  variant?: 'outlined' | 'plain';
  size?: number;
}

export function ShareButton({ card, highlight, ...buttonProps }: ShareButtonProps) {
  const { isSharing, startSharing } = useShare(card, highlight);
  return (
    <IconButton
      {...buttonProps}
      icon={Share}
      label={highlight ? 'Share highlight' : 'Share'}
      disabled={isSharing}
      onPress={startSharing}
    />
  );
}
