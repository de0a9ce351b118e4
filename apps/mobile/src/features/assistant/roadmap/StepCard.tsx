import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import type { Card } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { ContentTypeCaption } from '@/components/ContentRow';
import { CoverThumbnail } from '@/components/CoverArt';
import { Icon } from '@/components/Icon';
import { LinearProgress } from '@/components/LinearProgress';
import { SurfaceCard } from '@/components/SurfaceCard';
import { Touchable } from '@/components/Touchable';
import { openItem } from '@/features/navigation/openItem';
import { useItemProgress } from '@/features/sync/hooks';
import { formatItemLength, formatTimeLeft } from '@/formatting';
import { BREAKPOINTS, createThemedStyles, spacing, useIsNarrow } from '@/theme';

interface StepCardProps {
  title: string;
  cards: Card[];
  isCurrent: boolean;
}

/** The first item carries the step's `title`; any further item carries its own. */
export function StepCard({ title, cards, isCurrent }: StepCardProps) {
  const styles = useStyles();
  return (
    <SurfaceCard isCompact style={[styles.card, isCurrent && styles.currentCard]}>
      {cards.map((card, index) => (
        <StepItem
          key={card.id}
          card={card}
          title={index === 0 ? title : card.title}
          isCurrent={isCurrent}
        />
      ))}
    </SurfaceCard>
  );
}

function StepItem({ card, title, isCurrent }: { card: Card; title: string; isCurrent: boolean }) {
  const styles = useStyles();
  const { progress, isCompleted } = useItemProgress(card.id);
  const hasThumbnail = !useIsNarrow(BREAKPOINTS.veryNarrow);
  const isStarted = progress > 0 && !isCompleted;

  return (
    <Touchable onPress={() => openItem(card.id)} style={styles.item}>
      <View style={styles.row}>
        {hasThumbnail && <CoverThumbnail item={card} size={44} />}
        <View style={styles.fill}>
          <AppText variant="subtitle" numberOfLines={4}>
            {title}
          </AppText>
          <ContentTypeCaption
            type={card.type}
            detail={isStarted ? formatTimeLeft(card, progress) : formatItemLength(card)}
          />
        </View>
      </View>
      {(isStarted || (isCurrent && !isCompleted)) && (
        <View style={styles.row}>
          <LinearProgress progress={progress} style={styles.fill} />
          <View style={styles.action}>
            <Icon icon={Play} isFilled size={12} color="linkForeground" />
            <AppText variant="bodySmall" weight="bold" color="linkForeground">
              {isStarted ? 'Continue' : 'Start'}
            </AppText>
          </View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, padding: 0 },
  currentCard: { borderWidth: 2, borderColor: colors.progressForeground },
  item: { gap: spacing.sm, padding: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  fill: { flex: 1, gap: 2 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
