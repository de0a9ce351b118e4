import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import type { AdminItemRow, ItemTask } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ContentRow } from '@/components/ContentRow';
import { CONTENT_TYPES } from '@/components/contentTypes';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { formatCount, joinDetails } from '@/formatting';
import { spacing } from '@/theme';

import { ItemJobStatus } from '../JobStatus';
import { openReview } from '../navigation';
import { StatusBadge } from '../StatusBadge';

interface ItemRowProps {
  item: AdminItemRow;
  onStartJob: (itemId: string, task: ItemTask) => void;
}

export function ItemRow({ item, onStartJob }: ItemRowProps) {
  const { id, title, status } = item;
  const [job] = item.jobs;
  const button =
    job?.status === 'failed' ? (
      <PillButton
        label="Retry"
        accessibilityLabel={`Retry ${title}`}
        onPress={() => onStartJob(id, job.task)}
      />
    ) : !job && status === 'draft' ? (
      <PillButton
        icon={Sparkles}
        iconColor="linkForeground"
        label="Generate"
        accessibilityLabel={`Generate ${title}`}
        onPress={() => onStartJob(id, 'generate')}
      />
    ) : null;

  return (
    <ContentRow
      testID="item-row"
      // Editors can open an item that learners cannot.
      item={{ ...item, available: true }}
      status={job ? <ItemJobStatus job={job} /> : <ItemDetails item={item} />}
      accessory={!button && <Icon icon={ChevronRight} size={18} color="foregroundSubtle" />}
      trailing={button}
      onPress={() => openReview(id)}
    />
  );
}

function ItemDetails({ item }: { item: AdminItemRow }) {
  const segmentCount = item.status !== 'draft' && formatCount(item.segmentCount, 'segment');
  return (
    <View style={styles.details}>
      {item.status === 'published' && item.featured ? (
        <Badge label="Featured" icon={Star} tone="warning" />
      ) : (
        <StatusBadge status={item.status} />
      )}
      <AppText variant="caption" numberOfLines={1}>
        {joinDetails(CONTENT_TYPES[item.type].label, segmentCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
