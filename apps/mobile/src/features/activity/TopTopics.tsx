import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LinearProgress } from '@/components/LinearProgress';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { TopicArt } from '@/components/TopicArt';
import { useGetTopicsQuery } from '@/features/session/sessionApi';
import { useAppSelector } from '@/store/hooks';
import { BREAKPOINTS, radii, spacing, useIsNarrow } from '@/theme';

import { selectTopTopics } from './selectors';
import { useToday } from './useToday';

export function TopTopics() {
  const today = useToday();
  const topTopics = useAppSelector((state) => selectTopTopics(state, today));
  const { data: topics } = useGetTopicsQuery();
  const hasArtwork = !useIsNarrow(BREAKPOINTS.veryNarrow);
  const maxMinutes = topTopics[0]?.minutes;
  if (!maxMinutes || !topics) return null;

  return (
    <View>
      <SectionHeading title="Top topics" />
      <ListGroup>
        {topTopics.map(({ topicId, minutes }) => {
          const name = topics.find(({ id }) => id === topicId)?.name ?? topicId;
          return (
            <ListRow
              key={topicId}
              title={name}
              leading={
                hasArtwork && <TopicArt topicId={topicId} aspectRatio={1} style={styles.artwork} />
              }
              accessory={
                <AppText
                  variant="bodySmall"
                  color="foregroundSubtle"
                  align="right"
                  style={styles.minutes}
                >
                  {minutes} min
                </AppText>
              }
            >
              <LinearProgress progress={minutes / maxMinutes} label={name} style={styles.bar} />
            </ListRow>
          );
        })}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { width: 40, borderRadius: radii.thumbnail },
  minutes: { minWidth: 48 },
  bar: { marginTop: spacing.xs },
});
