import AudioLines from 'lucide-react-native/icons/audio-lines';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { openPaywall } from '@/features/navigation/openPaywall';
import { formatTimestamp } from '@/formatting';
import { createThemedStyles, radii, spacing } from '@/theme';

export function TimestampChip({ startSec, isActive }: { startSec: number; isActive?: boolean }) {
  const styles = useStyles();
  const color = isActive ? 'actionForeground' : 'linkForeground';
  return (
    <View style={[styles.chip, isActive && styles.activeChip]}>
      <Icon icon={isActive ? AudioLines : Play} size={isActive ? 13 : 10} color={color} isFilled />
      <AppText variant="caption" weight="extraBold" color={color}>
        {formatTimestamp(startSec)}
      </AppText>
    </View>
  );
}

interface SegmentRowProps extends Omit<ListRowProps, 'leading' | 'titleColor'> {
  startSec: number | null;
  isActive?: boolean;
}

/** A key moment or a part of a breakdown, for a ListGroup. */
export function SegmentRow({ startSec, isActive, ...rowProps }: SegmentRowProps) {
  return (
    <ListRow
      {...rowProps}
      titleColor={isActive ? 'linkForeground' : undefined}
      leading={startSec !== null && <TimestampChip startSec={startSec} isActive={isActive} />}
    />
  );
}

/** "5 more key moments". Opens the Paywall with `paywallReason`. */
export function LockedSegmentsRow({
  label,
  paywallReason,
}: {
  label: string;
  paywallReason: string;
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Unlock ${label}`}
      onPress={() => openPaywall(paywallReason)}
      style={styles.lockedRow}
    >
      <View style={[styles.chip, styles.lockedChip]}>
        <Icon icon={Lock} size={14} color="foregroundDefault" />
      </View>
      <AppText variant="bodySmall" weight="semiBold" style={styles.lockedLabel}>
        {label}
      </AppText>
      <AppText variant="bodySmall" weight="bold" color="linkForeground">
        Unlock
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: 60,
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.selectionBackground,
  },
  activeChip: { backgroundColor: colors.actionBackground },
  lockedChip: { backgroundColor: colors.controlBackground },
  lockedRow: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  lockedLabel: { flex: 1 },
}));
