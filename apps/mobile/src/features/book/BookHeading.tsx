import Clock from 'lucide-react-native/icons/clock';
import List from 'lucide-react-native/icons/list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Item } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { ContentTypeBadge } from '@/components/ContentTypeBadge';
import { CoverArt } from '@/components/CoverArt';
import { Icon, type LucideIcon } from '@/components/Icon';
import { formatCount, formatItemLength } from '@/formatting';
import { shadows, spacing } from '@/theme';

const COVER_WIDTH_RATIO = 0.295;
const MAX_COVER_WIDTH = 140;
const LONG_TITLE_LENGTH = 22;

export function BookHeading({ item, chapterCount }: { item: Item; chapterCount: number }) {
  const { width } = useWindowDimensions();
  const length = formatItemLength(item);
  return (
    <View style={styles.heading}>
      <CoverArt
        item={item}
        width={Math.min(MAX_COVER_WIDTH, Math.round(width * COVER_WIDTH_RATIO))}
        style={styles.cover}
      />
      <View style={styles.details}>
        <ContentTypeBadge type="book" />
        <View>
          <AppText
            role="heading"
            variant={item.title.length > LONG_TITLE_LENGTH ? 'titleMedium' : 'titleLarge'}
          >
            {item.title}
          </AppText>
          {item.creator ? <AppText weight="semiBold">{item.creator}</AppText> : null}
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
  heading: { flexDirection: 'row', gap: spacing.lg, padding: spacing.xs, marginBottom: spacing.md },
  cover: { boxShadow: shadows.floating },
  details: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
