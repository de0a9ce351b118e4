import Clock from 'lucide-react-native/icons/clock';
import List from 'lucide-react-native/icons/list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Item } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { ContentTypeBadge } from '@/components/ContentTypeBadge';
import { CoverArt } from '@/components/CoverArt';
import { FittedTitle } from '@/components/FittedTitle';
import { Icon, type LucideIcon } from '@/components/Icon';
import { formatCount, formatItemLength } from '@/formatting';
import { shadows, spacing, useIsNarrow } from '@/theme';

const COVER_WIDTH_RATIO = 0.295;
const MAX_COVER_WIDTH = 140;

export function BookHeading({ item, chapterCount }: { item: Item; chapterCount: number }) {
  const { width } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const coverWidth = Math.min(MAX_COVER_WIDTH, Math.round(width * COVER_WIDTH_RATIO));
  const length = formatItemLength(item);
  return (
    <View style={[styles.heading, !isNarrow && styles.columns]}>
      <CoverArt item={item} width={coverWidth} style={styles.cover} />
      <View style={[styles.details, !isNarrow && styles.detailsColumn]}>
        <ContentTypeBadge type="book" />
        <View>
          <FittedTitle
            title={item.title}
            maxVariant="titleLarge"
            inset={isNarrow ? 0 : coverWidth + spacing.lg}
          />
          {item.creator ? (
            <AppText weight="semiBold" numberOfLines={2}>
              {item.creator}
            </AppText>
          ) : null}
        </View>
        <AppText variant="bodySmall" numberOfLines={4}>
          {item.teaserText}
        </AppText>
        <View style={styles.facts}>
          {length ? <Fact icon={Clock} text={length} /> : null}
          <Fact icon={List} text={formatCount(chapterCount, 'chapter')} />
        </View>
      </View>
    </View>
  );
}

function Fact({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={14} color="foregroundDefault" />
      <AppText variant="bodySmall" weight="semiBold">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  detailsColumn: { flex: 1 },
  heading: { gap: spacing.lg, padding: spacing.xs, marginBottom: spacing.md },
  cover: { boxShadow: shadows.floating },
  details: { justifyContent: 'center', gap: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
