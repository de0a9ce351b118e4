import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function InlineError({ message }: { message: string }) {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={styles.container}>
      <Icon icon={CircleAlert} size={18} color="dangerForeground" />
      <AppText variant="bodySmall" weight="bold" color="dangerForeground" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
    borderRadius: radii.compactCard,
    backgroundColor: colors.dangerBackground,
  },
  message: { flex: 1 },
}));
