import type { LucideIcon } from './Icon';
import { ListGroup } from './ListGroup';
import { SettingsRow } from './SettingsRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
}

interface ActionMenuSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  actions: readonly MenuAction[];
}

/** Choosing an action calls `onClose`, then the action's `onPress`. */
export function ActionMenuSheet({ actions, ...sheetProps }: ActionMenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(({ isDestructive, onPress, ...rowProps }) => (
          <SettingsRow
            key={rowProps.label}
            {...rowProps}
            tone={isDestructive ? 'danger' : 'accent'}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
