import { router } from 'expo-router';
import Captions from 'lucide-react-native/icons/captions';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { AdminItem } from '@/api/generated/schema';
import { AppSwitch } from '@/components/AppSwitch';
import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { formatCount } from '@/formatting';

import { useDeleteAdminItemMutation, useUpdateAdminItemMutation } from '../api/itemsApi';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
import { returnToConsole } from '../navigation';
import { reportFailure } from '../reportFailure';

interface ItemOptionsProps {
  item: AdminItem;
  /** Absent while the item cannot be generated. */
  onRegenerate?: () => void;
}

export function ItemOptions({ item, onRegenerate }: ItemOptionsProps) {
  const [updateItem] = useUpdateAdminItemMutation();
  const [deleteItem] = useDeleteAdminItemMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function setFeatured(featured: boolean): void {
    updateItem({ itemId: item.id, changes: { featured } }).unwrap().catch(reportFailure);
  }

  return (
    <>
      <ListGroup>
        <SettingsRow
          icon={Star}
          tone="warning"
          label="Feature in the feed"
          trailing={
            <AppSwitch
              label="Feature in the feed"
              value={item.featured}
              onValueChange={setFeatured}
            />
          }
        />
        {item.transcriptLineCount > 0 && (
          <SettingsRow
            icon={Captions}
            tone="video"
            label="Transcript"
            value={formatCount(item.transcriptLineCount, 'line')}
            onPress={() => router.push(`/admin/item/${item.id}/transcript`)}
          />
        )}
        {onRegenerate && (
          <SettingsRow
            icon={RefreshCw}
            label="Regenerate everything"
            description="Asks before replacing your edits"
            hasChevron={false}
            onPress={onRegenerate}
          />
        )}
        {item.publishedAt === null && (
          <SettingsRow
            icon={Trash}
            tone="danger"
            label="Delete item"
            hasChevron={false}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </ListGroup>
      {isConfirmingDelete && (
        <ConfirmRequestSheet
          icon={Trash}
          title="Delete this item?"
          message={`This removes “${item.title}” and your edits to it for good.`}
          confirmLabel="Delete"
          onConfirm={() => deleteItem(item.id).unwrap().then(returnToConsole)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
