import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import type { AdminItem, GeneratedPart } from '@/api/generated/schema';
import { DragScrollView } from '@/components/reorder/DragScrollView';
import { spacing } from '@/theme';

import { isJobActive } from '../api/useAdminPolling';
import { useItemJobs } from '../useItemJobs';
import { GeneratedTextCard } from './GeneratedTextCard';
import { LongTextSheet, TitleSheet, TopicsSheet } from './ItemEditSheets';
import { ItemNotices } from './ItemNotices';
import { ItemOptions } from './ItemOptions';
import { ReviewHeading } from './ReviewHeading';
import { ReviewTabs } from './ReviewTabs';
import { SegmentSheet, type SegmentTarget } from './SegmentSheet';

type EditTarget = 'title' | 'topics' | 'teaserText' | 'summary' | SegmentTarget;

export function ItemEditor({ item, banner }: { item: AdminItem; banner: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const [target, setTarget] = useState<EditTarget | null>(null);
  const { regenerate, startJob, editConflictSheet } = useItemJobs();
  const isGenerating = item.jobs.some((job) => job.task === 'generate' && isJobActive(job));
  const canRegenerate = item.canGenerate && !isGenerating;

  function regenerateParts(parts?: GeneratedPart[]): void {
    // The job's progress shows at the top.
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    void regenerate({ itemId: item.id, parts });
  }

  return (
    <>
      <DragScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        {banner}
        <ReviewHeading
          item={item}
          onEditTitle={() => setTarget('title')}
          onEditTopics={() => setTarget('topics')}
        />
        <ItemNotices item={item} onStartJob={(task) => startJob(item.id, task)} />
        <GeneratedTextCard
          name="summary"
          text={item.summary}
          isEdited={item.editedParts.includes('summary')}
          onEdit={() => setTarget('summary')}
          onRegenerate={canRegenerate ? () => regenerateParts(['summary']) : undefined}
        />
        <ReviewTabs item={item} onEdit={setTarget} />
        <GeneratedTextCard
          name="hook"
          text={item.teaserText}
          isEdited={item.editedParts.includes('teaser_text')}
          onEdit={() => setTarget('teaserText')}
          onRegenerate={canRegenerate ? () => regenerateParts(['teaser_text']) : undefined}
        />
        <ItemOptions
          item={item}
          onRegenerate={canRegenerate ? () => regenerateParts() : undefined}
        />
      </DragScrollView>
      {target && <TargetSheet item={item} target={target} onClose={() => setTarget(null)} />}
      {editConflictSheet}
    </>
  );
}

interface TargetSheetProps {
  item: AdminItem;
  target: EditTarget;
  onClose: () => void;
}

function TargetSheet({ target, ...sheetProps }: TargetSheetProps) {
  switch (target) {
    case 'title':
      return <TitleSheet {...sheetProps} />;
    case 'topics':
      return <TopicsSheet {...sheetProps} />;
    case 'teaserText':
    case 'summary':
      return <LongTextSheet field={target} {...sheetProps} />;
    default:
      return <SegmentSheet {...target} {...sheetProps} />;
  }
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
