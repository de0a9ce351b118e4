import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import type { ImportRecord } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { ContentRow } from '@/components/ContentRow';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';

import { useDismissImportMutation, useRetryImportMutation } from '../api/importsApi';
import { isJobActive } from '../api/useAdminPolling';
import { JobFailure, JobProgress } from '../JobStatus';
import { reportFailure } from '../reportFailure';

export function ImportRow({ job }: { job: ImportRecord }) {
  const [retryImport] = useRetryImportMutation();
  const [dismissImport] = useDismissImportMutation();
  const { title } = job;

  return (
    <ContentRow
      testID="import-row"
      item={{ ...job, type: job.type ?? 'podcast', topics: [] }}
      status={<ImportStatusLine job={job} />}
      trailing={
        <View style={styles.actions}>
          {job.status === 'failed' && (
            <PillButton
              label="Retry"
              accessibilityLabel={`Retry ${title}`}
              onPress={() => retryImport(job.id).unwrap().catch(reportFailure)}
            />
          )}
          {job.status === 'awaiting_selection' && (
            <PillButton
              label="Pick"
              color="linkForeground"
              accessibilityLabel={`Pick episodes of ${title}`}
              onPress={() => router.push(`/admin/import/${job.id}`)}
            />
          )}
          <IconButton
            icon={X}
            variant="plain"
            size={32}
            color="foregroundSubtle"
            label={`${isJobActive(job) ? 'Cancel' : 'Dismiss'} ${title}`}
            onPress={() => dismissImport(job.id).unwrap().catch(reportFailure)}
          />
        </View>
      }
    />
  );
}

function ImportStatusLine({ job }: { job: ImportRecord }) {
  switch (job.status) {
    case 'failed':
      return <JobFailure reason={job.failureReason ?? 'The import failed.'} />;
    case 'awaiting_selection':
      return <AppText variant="caption">Feed · pick the episodes to import</AppText>;
    case 'running':
      return (
        <JobProgress
          label={job.stepLabel ?? 'Importing'}
          detail={`step ${job.stepNumber} of ${job.stepCount}`}
          progress={job.progress}
        />
      );
    default:
      return <JobProgress label="Waiting to start" progress={0} />;
  }
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -6 },
});
