import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SurfaceCard } from '@/components/SurfaceCard';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/formatting';
import { spacing } from '@/theme';

import { CollectionCovers } from './CollectionCovers';
import type { Collection } from './hooks';

const COVERS_HEIGHT_PER_WINDOW_WIDTH = 0.375;
const MENU_BUTTON_SIZE = 36;

interface CollectionCardProps {
  collection: Collection;
  onOpenMenu: () => void;
}

export function CollectionCard({ collection, onOpenMenu }: CollectionCardProps) {
  const { width } = useWindowDimensions();
  const { id, name, itemIds, readOnly } = collection;
  const itemCount = formatCount(itemIds.length, 'item');
  return (
    <SurfaceCard testID="collection-card" style={styles.card}>
      <Touchable
        aria-label={`${name}, ${itemCount}${readOnly ? ', read-only' : ''}`}
        onPress={() => router.push({ pathname: '/collection/[id]', params: { id } })}
        onLongPress={onOpenMenu}
      >
        <CollectionCovers collection={collection} height={width * COVERS_HEIGHT_PER_WINDOW_WIDTH} />
        <View style={styles.text}>
          <AppText variant="subtitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption">{itemCount}</AppText>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${name}`}
        variant="plain"
        size={MENU_BUTTON_SIZE}
        style={styles.menuButton}
        onPress={onOpenMenu}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 6 },
  text: { gap: 2, paddingVertical: spacing.gap, paddingLeft: spacing.sm, paddingRight: spacing.xl },
  menuButton: { position: 'absolute', right: 0, bottom: spacing.lg },
});
