import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. Choosing an option calls `onChange`, then `onClose`. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => {
                onChange(option.value);
                sheetProps.onClose();
              }}
              style={styles.option}
            >
              <AppText
                variant="label"
                color={isSelected ? 'linkForeground' : 'foregroundStrong'}
                style={styles.label}
              >
                {option.label}
              </AppText>
              {isSelected && <Icon icon={Check} color="linkForeground" />}
            </Touchable>
          );
        })}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
});
