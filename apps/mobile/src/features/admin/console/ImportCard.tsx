import { router } from 'expo-router';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Rss from 'lucide-react-native/icons/rss';
import { StyleSheet, View } from 'react-native';

import type { ImportLimits, ItemType } from '@/api/generated/schema';
import { CONTENT_TYPE_IDS, CONTENT_TYPES } from '@/components/contentTypes';
import { FilterChip } from '@/components/FilterChip';
import { IconButton } from '@/components/IconButton';
import { InlineError } from '@/components/InlineError';
import { PillButton } from '@/components/PillButton';
import { RaisedButton } from '@/components/RaisedButton';
import { SectionHeading } from '@/components/SectionHeading';
import { StatusBanner } from '@/components/StatusBanner';
import { SurfaceCard } from '@/components/SurfaceCard';
import { spacing, useIsNarrow } from '@/theme';

import { useGetImportQuery } from '../api/importsApi';
import { JobProgress } from '../JobStatus';
import { openReview } from '../navigation';
import { usePickFile } from '../usePickFile';
import { AttachedFile, LinkInput } from './SourceFields';
import { useImportForm } from './useImportForm';

const TYPE_LABELS: Record<ItemType, string> = {
  podcast: 'Podcast',
  book: 'Book',
  video: 'Video',
  wiki: 'Wiki',
};

/** Below this window width the four chips fit on one line only without icons. */
const MIN_WIDTH_FOR_ICONS = 360;

interface ImportCardProps {
  limits: ImportLimits | undefined;
  onQueued: () => void;
}

export function ImportCard({ limits, onQueued }: ImportCardProps) {
  const form = useImportForm(limits);
  const { fields, isPending, changeFields } = form;
  const pickFile = usePickFile((file) => changeFields({ file }));
  const hasTypeIcons = !useIsNarrow(MIN_WIDTH_FOR_ICONS);
  const isNarrow = useIsNarrow();
  const submitImport = () => form.submitImport(onQueued);

  return (
    <SurfaceCard style={styles.card}>
      <SectionHeading
        title="Import a source"
        action={{
          label: 'Feeds',
          icon: Rss,
          onPress: () => router.push('/admin/feeds'),
        }}
        style={styles.heading}
      />
      <View role="radiogroup" aria-label="Type of source" style={styles.types}>
        {CONTENT_TYPE_IDS.map((type) => (
          <FilterChip
            key={type}
            label={TYPE_LABELS[type]}
            icon={hasTypeIcons ? CONTENT_TYPES[type].icon : undefined}
            iconColor={CONTENT_TYPES[type].foreground}
            isSelected={type === fields.type}
            onPress={() => changeFields({ type })}
            style={styles.type}
          />
        ))}
      </View>
      <View style={[styles.source, !isNarrow && styles.sourceRow]}>
        <View style={!isNarrow && styles.field}>
          {fields.file ? (
            <AttachedFile
              file={fields.file}
              disabled={isPending}
              onRemove={() => changeFields({ file: undefined, transcriptFile: undefined })}
            />
          ) : (
            <LinkInput
              label="Link to import"
              placeholder="Paste a link"
              value={fields.link}
              editable={!isPending}
              onChangeText={(link) => changeFields({ link })}
              onSubmitEditing={submitImport}
              trailing={
                <IconButton
                  icon={Paperclip}
                  variant="plain"
                  label="Attach a file"
                  onPress={pickFile}
                />
              }
            />
          )}
        </View>
        <RaisedButton size="small" label="Import" isLoading={isPending} onPress={submitImport} />
      </View>
      {form.errorMessage ? <InlineError message={form.errorMessage} /> : null}
      {form.canAddTranscript && <TranscriptField form={form} onSubmit={submitImport} />}
      {isPending && fields.file && <JobProgress label="Uploading" progress={form.uploadProgress} />}
      {form.lastJobId ? <DuplicateNotice jobId={form.lastJobId} /> : null}
    </SurfaceCard>
  );
}

interface TranscriptFieldProps {
  form: ReturnType<typeof useImportForm>;
  onSubmit: () => void;
}

/** A linked recording takes a linked transcript; an uploaded one takes an uploaded transcript. */
function TranscriptField({ form, onSubmit }: TranscriptFieldProps) {
  const { fields, isPending, changeFields } = form;
  const pickTranscript = usePickFile((transcriptFile) => changeFields({ transcriptFile }));
  const name = fields.type === 'video' ? 'captions' : 'a transcript';

  if (!fields.file) {
    return (
      <LinkInput
        label={`Link to ${name}`}
        placeholder={`Link to ${name} (optional)`}
        value={fields.transcriptLink}
        editable={!isPending}
        onChangeText={(transcriptLink) => changeFields({ transcriptLink })}
        onSubmitEditing={onSubmit}
      />
    );
  }
  return fields.transcriptFile ? (
    <AttachedFile
      file={fields.transcriptFile}
      disabled={isPending}
      onRemove={() => changeFields({ transcriptFile: undefined })}
    />
  ) : (
    <PillButton
      icon={Paperclip}
      label={`Attach ${name} (optional)`}
      disabled={isPending}
      onPress={pickTranscript}
    />
  );
}

/** A duplicate leaves the queue without adding an item, which would otherwise look like a loss. */
function DuplicateNotice({ jobId }: { jobId: string }) {
  const { currentData: job } = useGetImportQuery(jobId);
  const itemId = job?.isDuplicate ? job.itemId : null;
  if (!itemId) return null;
  return (
    <StatusBanner
      icon={CopyCheck}
      title="Already imported"
      action={{ label: 'Open', onPress: () => openReview(itemId) }}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, padding: spacing.md, paddingTop: spacing.xs },
  heading: { marginBottom: -spacing.sm },
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  type: { flexGrow: 1, paddingHorizontal: spacing.xs },
  source: { gap: spacing.sm },
  sourceRow: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
});
