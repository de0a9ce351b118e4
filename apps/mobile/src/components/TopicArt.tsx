import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Artwork } from './cover/Artwork';
import { getTopicCoverStyle } from './cover/coverStyle';

const LAYOUT_HEIGHT = 120;

interface TopicArtProps {
  topicId: string;
  aspectRatio?: number;
  /** Sets the width and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

export const TopicArt = memo(function TopicArt({ topicId, aspectRatio = 1, style }: TopicArtProps) {
  return (
    <View aria-hidden style={[styles.container, { aspectRatio }, style]}>
      <Artwork
        coverStyle={getTopicCoverStyle(topicId)}
        layout={{ width: LAYOUT_HEIGHT * aspectRatio, height: LAYOUT_HEIGHT }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
