import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';

import type { Card } from '@/api/generated/schema';
import { ActionMenuSheet } from '@/components/ActionMenuSheet';
import { IconButton } from '@/components/IconButton';
import { ToggleIconButton } from '@/components/ToggleIconButton';
import { AddToCollectionSheet } from '@/features/collections/AddToCollectionSheet';
import { ShareButton } from '@/features/sharing/ShareButton';
import { useItemActions, useItemState } from '@/features/sync/hooks';

import { useItemMenuActions } from './useItemMenuActions';

interface ItemActionsProps {
  card: Card;
  variant?: 'outlined' | 'plain';
}

/** Like, save, share and the "more" menu, as siblings for a row such as ScreenHeader's `actions`. */
export function ItemActions({ card, variant = 'outlined' }: ItemActionsProps) {
  const { isLiked, isSaved } = useItemState(card.id);
  const { toggleLike, toggleSave } = useItemActions(card);
  const menuActions = useItemMenuActions(card);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isAddingToCollection, setIsAddingToCollection] = useState(false);
  const collectionAction = {
    label: 'Add to collection',
    icon: FolderPlus,
    onPress: () => setIsAddingToCollection(true),
  };

  return (
    <>
      <ToggleIconButton kind="like" variant={variant} isActive={isLiked} onPress={toggleLike} />
      <ToggleIconButton kind="save" variant={variant} isActive={isSaved} onPress={toggleSave} />
      <ShareButton card={card} variant={variant} />
      <IconButton
        icon={Ellipsis}
        label="More"
        variant={variant}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenuSheet
        title={card.title}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[collectionAction, ...menuActions]}
      />
      {isAddingToCollection && (
        <AddToCollectionSheet card={card} onClose={() => setIsAddingToCollection(false)} />
      )}
    </>
  );
}
