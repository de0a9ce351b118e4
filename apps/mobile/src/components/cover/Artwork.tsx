import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { CoverStyle } from './coverStyle';
import { renderArtwork, type ArtworkLayout } from './renderArtwork';

interface ArtworkProps {
  coverStyle: CoverStyle;
  layout: ArtworkLayout;
}

/**
 * Fills its parent with generated artwork. As an image it is one native view, decoded off the
 * JavaScript thread and cached; react-native-svg would mount one view per shape.
 */
export function Artwork({ coverStyle, layout }: ArtworkProps) {
  const uri = `data:image/svg+xml;base64,${btoa(renderArtwork(coverStyle, layout))}`;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      recyclingKey={String(coverStyle.seed)}
      cachePolicy="memory"
      contentFit="cover"
      contentPosition="top right"
      style={StyleSheet.absoluteFill}
    />
  );
}
