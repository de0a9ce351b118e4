import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { CoverStyle } from './coverStyle';
import { PALETTES } from './palettes';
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
  // Keeps a title legible until the image is decoded. It would fill a folded corner's cut-out.
  const backgroundColor =
    layout.decoration === 'foldedCorner' ? undefined : PALETTES[coverStyle.paletteName].start;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      recyclingKey={String(coverStyle.seed)}
      cachePolicy="memory"
      contentFit="cover"
      contentPosition="top right"
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  );
}
