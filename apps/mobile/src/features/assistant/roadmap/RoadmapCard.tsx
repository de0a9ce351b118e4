import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import type { Roadmap } from '@/api/generated/schema';
import { CoverThumbnail } from '@/components/CoverArt';
import { RaisedButton } from '@/components/RaisedButton';
import { spacing } from '@/theme';

import { RoadmapSummary } from './RoadmapSummary';

interface RoadmapCardProps {
  roadmap: Pick<Roadmap, 'id' | 'title' | 'steps' | 'cards'>;
}

/** A roadmap in a conversation or in the history. */
export function RoadmapCard({ roadmap }: RoadmapCardProps) {
  const { id, title, cards } = roadmap;
  return (
    <RoadmapSummary roadmap={roadmap}>
      <View style={styles.covers}>
        {cards.map((card) => (
          <CoverThumbnail key={card.id} item={card} size={36} />
        ))}
      </View>
      <RaisedButton
        variant="inverse"
        size="small"
        label="Open roadmap"
        accessibilityLabel={`Open roadmap: ${title}`}
        trailingIcon={ArrowRight}
        onPress={() => router.push({ pathname: '/roadmap/[id]', params: { id } })}
      />
    </RoadmapSummary>
  );
}

const styles = StyleSheet.create({
  covers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
