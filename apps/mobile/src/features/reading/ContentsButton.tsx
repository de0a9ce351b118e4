import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/theme';

interface ContentsEntry {
  id: string;
  title: string;
  /** The nesting depth, from 0. */
  depth?: number;
  isCurrent?: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

export function ContentsButton({ label, entries }: { label: string; entries: ContentsEntry[] }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (entries.length < 2) return null;

  return (
    <>
      <PillButton icon={List} label={label} onPress={() => setIsSheetOpen(true)} />
      <Sheet title={label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ListGroup>
          {entries.map(({ id, title, depth = 0, isCurrent, isLocked, onPress }) => (
            <ListRow
              key={id}
              title={title}
              titleVariant={depth > 0 ? 'bodyMedium' : 'label'}
              titleColor={isCurrent ? 'linkForeground' : undefined}
              accessibilityLabel={isLocked ? `${title}, Premium` : title}
              accessory={isLocked && <Icon icon={Lock} size={18} color="foregroundDefault" />}
              onPress={() => {
                setIsSheetOpen(false);
                onPress();
              }}
              style={{ paddingLeft: spacing.xs + depth * spacing.lg }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
