import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@/formatting';
import { useIsNarrow, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type LucideIcon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface SettingsRowProps {
  icon: LucideIcon;
  /** `danger` also colours the label. */
  tone?: Tone;
  label: string;
  description?: string;
  value?: string;
  onPress?: () => void;
  hasChevron?: boolean;
  trailing?: ReactNode;
}

export function SettingsRow({
  icon,
  tone,
  label,
  description,
  value,
  onPress,
  hasChevron = onPress !== undefined,
  trailing,
}: SettingsRowProps) {
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={30} />}
      title={label}
      titleColor={tone === 'danger' ? 'dangerForeground' : undefined}
      subtitle={isNarrow ? joinDetails(value, description) : description}
      accessory={
        <>
          {value && !isNarrow ? (
            <AppText
              variant="bodySmall"
              color="foregroundSubtle"
              numberOfLines={1}
              style={[styles.value, hasChevron && styles.valueBeforeChevron]}
            >
              {value}
            </AppText>
          ) : null}
          {hasChevron && <Icon icon={ChevronRight} size={18} color="foregroundSubtle" />}
        </>
      }
      trailing={trailing}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%' },
  valueBeforeChevron: { marginRight: -6 },
});
