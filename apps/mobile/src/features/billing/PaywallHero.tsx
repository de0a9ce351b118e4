import { LinearGradient } from 'expo-linear-gradient';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getTopicCoverStyle } from '@/components/cover/coverStyle';
import { CoverArt, type CoverItem } from '@/components/CoverArt';
import { Icon } from '@/components/Icon';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { gradients, radii, spacing, useIsNarrow } from '@/theme';

/** Below this width, in points at the default text size, the hero has smaller text and no covers. */
const MIN_REGULAR_WIDTH = 360;

const BENEFITS = [
  { icon: Sparkles, text: 'Unlimited AI questions and roadmaps' },
  { icon: BookOpen, text: 'Every chapter, transcript and breakdown' },
  { icon: Download, text: 'Podcasts and book audio, offline' },
  { icon: Layers, text: 'Unlimited collections and early access' },
];

const BOOK: CoverItem = { id: 'book', type: 'book', title: 'Meditations', topics: [] };
const PODCAST: CoverItem = { id: 'podcast', type: 'podcast', title: '', topics: [] };
const BOOK_STYLE = getTopicCoverStyle('philosophy');
const PODCAST_STYLE = getTopicCoverStyle('productivity');

interface PaywallHeroProps {
  headline: string;
  /** A compact hero leaves out the benefits above a message, which would otherwise be off screen. */
  isAboveMessage: boolean;
  /** Without it, the header has no Restore button. */
  onRestore?: () => void;
}

export function PaywallHero({ headline, isAboveMessage, onRestore }: PaywallHeroProps) {
  const isCompact = useIsNarrow(MIN_REGULAR_WIDTH);
  return (
    <LinearGradient colors={gradients.promotion} style={styles.hero}>
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
      <ScreenHeader
        navigation="close"
        isInverse
        actions={
          onRestore && (
            <TextButton
              label="Restore"
              size="large"
              color="inverseForeground"
              onPress={onRestore}
            />
          )
        }
      />
      <View style={styles.headlineRow}>
        <View style={styles.headline}>
          <AppText variant="overline" color="premiumBackground">
            Tangent Premium
          </AppText>
          <AppText
            role="heading"
            variant={isCompact ? 'titleLarge' : 'display'}
            color="inverseForeground"
          >
            {headline}
          </AppText>
        </View>
        {!isCompact && <Covers />}
      </View>
      {!(isCompact && isAboveMessage) && (
        <View style={styles.benefits}>
          {BENEFITS.map(({ icon, text }) => (
            <View key={text} style={styles.benefit}>
              <Icon icon={icon} size={18} color="premiumBackground" />
              <AppText
                variant={isCompact ? 'bodySmall' : 'bodyMedium'}
                weight="semiBold"
                color="inverseForeground"
                style={styles.benefitText}
              >
                {text}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </LinearGradient>
  );
}

function Covers() {
  return (
    <View style={styles.covers}>
      <CoverArt
        item={PODCAST}
        coverStyle={PODCAST_STYLE}
        width={80}
        hasTitle={false}
        style={[styles.cover, styles.podcastCover]}
      />
      <CoverArt
        item={BOOK}
        coverStyle={BOOK_STYLE}
        width={72}
        style={[styles.cover, styles.bookCover]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    borderRadius: radii.full,
    backgroundColor: 'rgba(255, 255, 255, 0.07)',
  },
  largeCircle: { top: 0, right: -90, width: 290, height: 290 },
  smallCircle: { top: 28, right: -36, width: 190, height: 190 },
  headlineRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: 20 },
  headline: { flex: 1, gap: 6, paddingTop: spacing.xs },
  covers: { width: 124, height: 98 },
  cover: { position: 'absolute', boxShadow: '0 8px 18px rgba(20, 6, 60, 0.4)' },
  podcastCover: { top: 12, right: 0, transform: [{ rotate: '12deg' }] },
  bookCover: { top: -6, left: 4, transform: [{ rotate: '-8deg' }] },
  benefits: { gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: 20 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  benefitText: { flex: 1 },
});
