import { Image } from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import { memo, use } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { lightColors, radii } from '@/theme';

import type { ContentType } from './contentTypes';
import { Artwork } from './cover/Artwork';
import { selectCoverStyle, type CoverStyle } from './cover/coverStyle';
import { CoverTitle } from './cover/CoverTitle';
import { COVER_FORMATS } from './cover/formats';
import { PALETTES } from './cover/palettes';
import { LocalCoverUrisContext } from './localCoverUris';

export const THUMBNAIL_SIZE = 48;
const MIN_SUBTITLE_WIDTH = 80;

export interface CoverItem {
  id: string;
  type: ContentType;
  title: string;
  topics: readonly string[];
  creator?: string | null;
  coverUrl?: string | null;
}

export function getCoverAspectRatio(type: ContentType): number {
  const { width, height } = COVER_FORMATS[type].layout;
  return width / height;
}

interface CoverArtProps {
  item: CoverItem;
  width: number;
  /** Defaults to the height of the type's format. Another value crops the artwork's sides. */
  height?: number;
  radius?: number;
  hasTitle?: boolean;
  /** Replaces the style that is derived from `item`. */
  coverStyle?: CoverStyle;
  style?: StyleProp<ViewStyle>;
}

/** The item's cover image over generated artwork, which shows while it loads or if it fails. */
export const CoverArt = memo(function CoverArt(props: CoverArtProps) {
  const { item, width, height = width / getCoverAspectRatio(item.type), hasTitle = true } = props;
  const coverStyle = props.coverStyle ?? selectCoverStyle(item);
  const format = COVER_FORMATS[item.type];
  const scale = height / format.layout.height;
  const title =
    hasTitle && format.title && width >= format.title.minDisplayWidth ? format.title : undefined;
  const subtitle = item.type === 'book' && width >= MIN_SUBTITLE_WIDTH ? item.creator : null;
  const layout = {
    ...format.layout,
    width: Math.round(width / scale),
    anchor: title?.anchor,
    textArea: title && {
      right: title.box.x + title.box.width,
      bottom: title.box.y + title.box.height + (subtitle ? 20 : 8),
    },
  };
  const borderRadius =
    props.radius ?? Math.min(radii.card, item.type === 'book' ? width * 0.08 : height * 0.16);

  return (
    <View aria-hidden style={[styles.cover, { width, height, borderRadius }, props.style]}>
      <Artwork coverStyle={coverStyle} layout={layout} />
      {title && (
        <CoverTitle
          title={item.type === 'podcast' ? item.creator || item.title : item.title}
          subtitle={subtitle}
          box={title.box}
          scale={scale}
          color={PALETTES[coverStyle.paletteName].text}
        />
      )}
      <CoverImage item={item} />
      {item.type === 'video' && <PlayMark size={Math.min(32, height * 0.36)} />}
    </View>
  );
});

/** Fills its parent with the item's cover image, if it has one. */
export function CoverImage({ item }: { item: CoverItem }) {
  if (!item.coverUrl) return null;
  return (
    <Image
      source={{ uri: use(LocalCoverUrisContext)[item.id] ?? item.coverUrl }}
      recyclingKey={item.id}
      accessibilityLabel=""
      transition={150}
      style={StyleSheet.absoluteFill}
    />
  );
}

function PlayMark({ size }: { size: number }) {
  const color = lightColors.foregroundStrong;
  return (
    <View
      style={[styles.playMark, { width: size, height: size, left: size / 4, bottom: size / 4 }]}
    >
      <Play size={size / 2} color={color} fill={color} />
    </View>
  );
}

/** An untitled cover centred in a square of `size`. Video and wiki covers are cropped to 6:5. */
export function CoverThumbnail({
  item,
  size = THUMBNAIL_SIZE,
}: {
  item: CoverItem;
  size?: number;
}) {
  const aspectRatio = Math.min(6 / 5, getCoverAspectRatio(item.type));
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      <CoverArt
        item={item}
        width={size * Math.min(1, aspectRatio)}
        height={size / Math.max(1, aspectRatio)}
        radius={size * (item.type === 'book' ? 0.1 : 0.22)}
        hasTitle={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  thumbnail: { alignItems: 'center', justifyContent: 'center' },
  playMark: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: lightColors.cardBackground,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)',
  },
});
