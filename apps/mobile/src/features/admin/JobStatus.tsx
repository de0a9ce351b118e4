import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import type { ItemJobState } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { LinearProgress } from '@/components/LinearProgress';
import { spacing } from '@/theme';

const QUEUED_LABELS = { generate: 'Waiting to generate', narrate: 'Waiting to narrate' };

interface JobProgressProps {
  label: string;
  detail?: string;
  progress: number;
}

export function JobProgress({ label, detail, progress }: JobProgressProps) {
  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <Icon icon={Sparkles} size={14} color="linkForeground" />
        <AppText variant="caption" style={styles.text}>
          <AppText variant="caption" weight="extraBold" color="linkForeground">
            {label}
          </AppText>
          {detail ? ` · ${detail}` : ''}
        </AppText>
      </View>
      <LinearProgress progress={progress} height={5} label={label} />
    </View>
  );
}

export function JobFailure({ reason }: { reason: string }) {
  return (
    <View style={styles.line}>
      <Icon icon={CircleAlert} size={14} color="dangerForeground" />
      <AppText variant="caption" weight="bold" color="dangerForeground" style={styles.text}>
        {reason}
      </AppText>
    </View>
  );
}

export function ItemJobStatus({ job }: { job: ItemJobState }) {
  if (job.status === 'failed') return <JobFailure reason={job.message} />;
  const label = job.status === 'queued' ? QUEUED_LABELS[job.task] : job.message;
  return <JobProgress label={label} progress={job.progress} />;
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
