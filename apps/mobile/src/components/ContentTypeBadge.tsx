import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { CONTENT_TYPES, type ContentType } from './contentTypes';

interface ContentTypeBadgeProps {
  type: ContentType;
  /** Shown beside the badge, such as "12 min". */
  detail?: string;
}

export function ContentTypeBadge({ type, detail }: ContentTypeBadgeProps) {
  const { label, icon } = CONTENT_TYPES[type];
  return (
    <View style={styles.row}>
      <Badge label={label} icon={icon} tone={type} />
      {detail ? (
        <AppText variant="caption" numberOfLines={1} style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  detail: { flexShrink: 1 },
});
