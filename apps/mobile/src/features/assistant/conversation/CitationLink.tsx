import { StyleSheet, View } from 'react-native';

import type { Card, Citation } from '@/api/generated/schema';
import { Touchable } from '@/components/Touchable';
import { formatPosition, openPosition } from '@/features/search/position';
import { getHitSlop, spacing } from '@/theme';

import { CITATION_BADGE_SIZE, CitationBadge } from './CitationBadge';

const BASELINE_OFFSET = 4;
const HEIGHT = CITATION_BADGE_SIZE - BASELINE_OFFSET;

/** For use inside a text. An inline view rests on the baseline, so the badge overflows below it. */
export function CitationLink({ card, citation }: { card: Card; citation: Citation }) {
  return (
    <Touchable
      role="link"
      aria-label={`Source ${citation.number}: ${card.title}, ${formatPosition(card.type, citation)}`}
      hitSlop={getHitSlop(HEIGHT)}
      onPress={() => openPosition(card.id, citation)}
      style={styles.link}
    >
      <View style={styles.badge}>
        <CitationBadge number={citation.number} type={card.type} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { width: CITATION_BADGE_SIZE + spacing.xs, height: HEIGHT },
  badge: { position: 'absolute', bottom: -BASELINE_OFFSET, left: spacing.xs },
});
