import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import type { AdminItem } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ContentTypeBadge } from '@/components/ContentTypeBadge';
import { CoverArt } from '@/components/CoverArt';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { Touchable } from '@/components/Touchable';
import { useGetTopicsQuery } from '@/features/session/sessionApi';
import { formatItemLength, joinDetails } from '@/formatting';
import { spacing, useIsNarrow } from '@/theme';

import { StatusBadge } from '../StatusBadge';

const COVER_WIDTH = 86;

interface ReviewHeadingProps {
  item: AdminItem;
  onEditTitle: () => void;
  onEditTopics: () => void;
}

export function ReviewHeading({ item, onEditTitle, onEditTopics }: ReviewHeadingProps) {
  const { data: topics = [] } = useGetTopicsQuery();
  const isNarrow = useIsNarrow();
  const isBook = item.type === 'book';
  return (
    <View style={styles.heading}>
      {!isNarrow && (
        <CoverArt
          item={item}
          width={COVER_WIDTH}
          height={isBook ? undefined : COVER_WIDTH}
          hasTitle={isBook}
        />
      )}
      <View style={styles.details}>
        <View style={styles.chips}>
          <ContentTypeBadge type={item.type} />
          {item.status === 'review' ? (
            <Badge label="Not published" />
          ) : (
            <StatusBadge status={item.status} />
          )}
        </View>
        <Touchable aria-label={`Edit title: ${item.title}`} onPress={onEditTitle}>
          <View style={styles.titleRow}>
            <AppText variant="titleMedium" numberOfLines={4} style={styles.title}>
              {item.title}
            </AppText>
            <View>
              <Icon icon={Pencil} size={15} color="linkForeground" />
            </View>
          </View>
          <AppText variant="bodySmall" color="foregroundSubtle" numberOfLines={2}>
            {joinDetails(item.creator, formatItemLength(item))}
          </AppText>
        </Touchable>
        <View style={styles.chips}>
          {topics
            .filter(({ id }) => item.topics.includes(id))
            .map(({ id, name }) => (
              <PillButton key={id} label={name} onPress={onEditTopics} />
            ))}
          <IconButton icon={Plus} size={36} label="Edit topics" onPress={onEditTopics} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  details: { flex: 1, gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1, minWidth: 0 },
});
