import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import type { AdminItem, ItemTask } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { SurfaceCard } from '@/components/SurfaceCard';
import { spacing } from '@/theme';

import { ItemJobStatus } from '../JobStatus';

interface ItemNoticesProps {
  item: AdminItem;
  onStartJob: (task: ItemTask) => void;
}

/** The item's running and failed jobs, and what it is missing. */
export function ItemNotices({ item, onStartJob }: ItemNoticesProps) {
  const hasNarrationJob = item.jobs.some(({ task }) => task === 'narrate');
  const notes = item.notes.filter(({ code }) => code !== 'no_narration' || !hasNarrationJob);
  return (
    <>
      {item.jobs.map((job) => (
        <SurfaceCard key={job.task} isCompact style={styles.notice}>
          <View style={styles.content}>
            <ItemJobStatus job={job} />
          </View>
          {job.status === 'failed' && (
            <PillButton label="Retry" onPress={() => onStartJob(job.task)} />
          )}
        </SurfaceCard>
      ))}
      {notes.length > 0 && (
        <SurfaceCard isCompact tone="warning" style={styles.notes}>
          {notes.map(({ code, message }) => (
            <View key={message} style={styles.notice}>
              <Icon icon={Info} size={18} color="warningForeground" />
              <AppText variant="bodySmall" color="foregroundStrong" style={styles.content}>
                {message}
              </AppText>
              {code === 'no_narration' && item.canNarrate && (
                <PillButton label="Narrate" onPress={() => onStartJob('narrate')} />
              )}
            </View>
          ))}
        </SurfaceCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  notes: { gap: spacing.sm },
  content: { flex: 1 },
});
