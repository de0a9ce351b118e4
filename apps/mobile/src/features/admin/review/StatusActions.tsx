import Archive from 'lucide-react-native/icons/archive';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import type { AdminItem } from '@/api/generated/schema';
import { RaisedButton } from '@/components/RaisedButton';
import { openItem } from '@/features/navigation/openItem';
import { spacing } from '@/theme';

import { useRunItemActionMutation } from '../api/itemsApi';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
import { returnToConsole } from '../navigation';
import { reportFailure } from '../reportFailure';

const SUCCESS_MESSAGES = {
  draft: 'Kept as a draft',
  review: 'Ready for review',
  publish: 'Published',
  withdraw: 'Unpublished',
};

type StatusAction = keyof typeof SUCCESS_MESSAGES;

export function StatusActions({ item }: { item: AdminItem }) {
  const [runItemAction, { isLoading, originalArgs }] = useRunItemActionMutation();
  const [isConfirmingWithdrawal, setIsConfirmingWithdrawal] = useState(false);

  async function changeStatus(action: StatusAction): Promise<void> {
    await runItemAction({ itemId: item.id, action }).unwrap();
    toast.success(SUCCESS_MESSAGES[action]);
    returnToConsole();
  }

  const getButtonProps = (action: StatusAction) => ({
    disabled: isLoading,
    isLoading: isLoading && originalArgs?.action === action,
    onPress: () => changeStatus(action).catch(reportFailure),
    style: styles.button,
  });

  return (
    <View style={styles.buttons}>
      {item.status === 'draft' && (
        <RaisedButton variant="secondary" label="Send to review" {...getButtonProps('review')} />
      )}
      {item.status === 'review' && (
        <RaisedButton variant="secondary" label="Keep as draft" {...getButtonProps('draft')} />
      )}
      {item.status === 'published' ? (
        <>
          <RaisedButton
            variant="secondary"
            label="Unpublish"
            onPress={() => setIsConfirmingWithdrawal(true)}
            style={styles.button}
          />
          <RaisedButton
            label="Open in app"
            onPress={() => openItem(item.id)}
            style={styles.button}
          />
        </>
      ) : (
        <RaisedButton
          icon={Send}
          label={item.status === 'withdrawn' ? 'Publish again' : 'Publish'}
          {...getButtonProps('publish')}
        />
      )}
      {isConfirmingWithdrawal && (
        <ConfirmRequestSheet
          icon={Archive}
          title="Unpublish this item?"
          message="It leaves the feed, search and answers. Learners keep their highlights, and you can publish it again."
          confirmLabel="Unpublish"
          onConfirm={() => changeStatus('withdraw')}
          onClose={() => setIsConfirmingWithdrawal(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
