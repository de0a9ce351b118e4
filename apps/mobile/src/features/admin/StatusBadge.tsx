import type { ItemStatus } from '@/api/generated/schema';
import { Badge } from '@/components/Badge';
import type { Tone } from '@/theme';

const BADGES: Record<ItemStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  review: { label: 'Review', tone: 'warning' },
  published: { label: 'Published', tone: 'success' },
  withdrawn: { label: 'Withdrawn', tone: 'danger' },
};

export function StatusBadge({ status }: { status: ItemStatus }) {
  return <Badge {...BADGES[status]} />;
}
