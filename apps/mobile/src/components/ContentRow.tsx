import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatItemLength } from '@/formatting';
import { BREAKPOINTS, spacing, useIsNarrow } from '@/theme';

import { AppText } from './AppText';
import { CONTENT_TYPES, type ContentType } from './contentTypes';
import { CoverThumbnail, THUMBNAIL_SIZE, type CoverItem } from './CoverArt';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';
import { PillButton } from './PillButton';

/** "Podcast · 35 min left", with the type in its accent colour. */
export function ContentTypeCaption({ type, detail }: { type: ContentType; detail?: string }) {
  const { label, foreground } = CONTENT_TYPES[type];
  const isNarrow = useIsNarrow();
  return (
    <AppText variant="caption" numberOfLines={isNarrow ? 2 : 1}>
      <AppText variant="caption" weight="extraBold" color={foreground}>
        {label}
      </AppText>
      {detail ? ` · ${detail}` : ''}
    </AppText>
  );
}

interface ContentRowProps extends Omit<
  ListRowProps,
  'title' | 'subtitle' | 'titleVariant' | 'titleColor'
> {
  item: CoverItem & {
    durationSec?: number | null;
    readMinutes?: number | null;
    available?: boolean;
  };
  /** Follows the type label. Defaults to the length of `item`. */
  detail?: string;
  /** Replaces the type label and `detail`. */
  status?: ReactNode;
  /** Offered in place of `trailing` when `item.available` is false. */
  onRemove?: () => void;
}

export function ContentRow({
  item,
  detail = formatItemLength(item),
  status,
  onRemove,
  leading,
  ...rowProps
}: ContentRowProps) {
  const hasThumbnail = !useIsNarrow(BREAKPOINTS.veryNarrow);
  if (item.available === false) {
    return (
      <ListRow
        title={item.title}
        titleVariant="subtitle"
        titleColor="foregroundSubtle"
        subtitle="No longer available"
        leading={
          hasThumbnail && <IconTile icon={CircleSlash} tone="neutral" size={THUMBNAIL_SIZE} />
        }
        trailing={
          onRemove && (
            <PillButton
              label="Remove"
              accessibilityLabel={`Remove ${item.title}`}
              onPress={onRemove}
            />
          )
        }
        style={rowProps.style}
        testID={rowProps.testID}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      title={item.title}
      titleVariant="subtitle"
      subtitle={status ?? <ContentTypeCaption type={item.type} detail={detail} />}
      leading={
        hasThumbnail ? (
          <View style={styles.leading}>
            {leading}
            <CoverThumbnail item={item} />
          </View>
        ) : (
          leading
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
