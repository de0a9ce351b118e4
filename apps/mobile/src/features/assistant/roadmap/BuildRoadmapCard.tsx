import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { PromotionCard } from '@/components/PromotionCard';
import { Touchable } from '@/components/Touchable';
import { joinDetails } from '@/formatting';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme';

import { buildTopicRoadmap } from '../assistantThunks';
import { useFreeQuota, useSuggestions, type FreeQuota } from '../hooks';
import { PromptSheet } from '../PromptSheet';

function formatSubtitle(quota: FreeQuota | null): string {
  if (quota?.roadmapsRemaining === 0) return `Next free one at ${quota.resetTimeText}`;
  return joinDetails('Any topic, step by step', quota && `${quota.roadmapLimit} free a day`);
}

export function BuildRoadmapCard() {
  const dispatch = useAppDispatch();
  const quota = useFreeQuota();
  const { currentData: suggestions } = useSuggestions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable haptic="light" onPress={() => setIsSheetOpen(true)}>
        <PromotionCard
          icon={Route}
          title="Build a roadmap"
          subtitle={formatSubtitle(quota)}
          trailing={<Icon icon={ChevronRight} color="inverseForeground" />}
          style={styles.card}
        />
      </Touchable>
      <PromptSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="What do you want to learn?"
        description="We’ll lay out a few steps, from an overview to the details."
        options={suggestions?.roadmapTopics ?? []}
        inputLabel="Any topic"
        submitLabel="Build roadmap"
        onSubmit={(topic) => void dispatch(buildTopicRoadmap(topic))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
