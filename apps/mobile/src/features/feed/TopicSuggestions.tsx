import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { mapFailure } from '@/api/failure';
import type { Topic } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SurfaceCard } from '@/components/SurfaceCard';
import { TopicArt } from '@/components/TopicArt';
import { useCurrentUser } from '@/features/session/hooks';
import { useGetTopicsQuery, useUpdateUserMutation } from '@/features/session/sessionApi';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme';

const MAX_SUGGESTION_COUNT = 4;

/** Topics that the user has not picked, each added with one tap. */
export function TopicSuggestions() {
  const interests = useCurrentUser()?.interests ?? [];
  const { data: topics = [] } = useGetTopicsQuery();
  const [updateUser, { isLoading }] = useUpdateUserMutation();
  const suggestions = topics
    .filter(({ id }) => !interests.includes(id))
    .slice(0, MAX_SUGGESTION_COUNT);

  async function addTopic(topic: Topic) {
    if (isLoading) return;
    const { error } = await updateUser({ interests: [...interests, topic.id] });
    if (error) toast.error(mapFailure(error).message);
    else toast.success(`${topic.name} added to your topics`);
  }

  if (suggestions.length === 0) return null;
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="overline">
        Something new to try
      </AppText>
      <View style={styles.chips}>
        {suggestions.map((topic) => (
          <SurfaceCard
            key={topic.id}
            aria-label={`Add ${topic.name}`}
            onPress={() => addTopic(topic)}
            style={styles.chip}
          >
            <TopicArt topicId={topic.id} style={styles.art} />
            <AppText variant="controlLabel">{topic.name}</AppText>
            <Icon icon={Plus} size={16} color="foregroundSubtle" />
          </SurfaceCard>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', alignItems: 'center', gap: spacing.md, marginTop: spacing.xl },
  chips: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 5,
    paddingRight: spacing.md,
  },
  art: { width: 32, borderRadius: radii.full },
});
