import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import type { Card, SavedHighlight } from '@/api/generated/schema';
import { FormInput } from '@/components/FormInput';
import { IconTile } from '@/components/IconTile';
import { PillButton } from '@/components/PillButton';
import { RaisedButton } from '@/components/RaisedButton';
import { SectionHeading } from '@/components/SectionHeading';
import { Sheet } from '@/components/Sheet';
import { useShare } from '@/features/sharing/useShare';
import { MAX_NOTE_LENGTH } from '@/features/sync/highlightThunks';
import { selectCardsById } from '@/features/sync/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { noteEdited } from './highlightSheetSlice';
import { closeHighlightSheet, removeOpenHighlight } from './highlightSheetThunks';
import { formatHighlightQuote } from './highlightText';
import { QuoteCard } from './QuoteCard';
import { ReplayButton } from './ReplayButton';

/** Mounted once above all screens. `useHighlightSheet` opens it. */
export function HighlightSheet() {
  const dispatch = useAppDispatch();
  const highlight = useAppSelector((state) => state.highlightSheet.highlight);
  const isNew = useAppSelector((state) => state.highlightSheet.isNew);
  const card = useAppSelector((state) => highlight && selectCardsById(state)[highlight.itemId]);

  // Saves a note that was being typed when the previous launch ended.
  useEffect(() => dispatch(closeHighlightSheet()), [dispatch]);

  if (!highlight || !card) return null;
  const close = () => dispatch(closeHighlightSheet());
  return (
    <Sheet
      key={highlight.id}
      isOpen
      onClose={close}
      title={isNew ? 'Highlight saved' : 'Your highlight'}
      leading={
        <IconTile
          isRound
          size={28}
          icon={isNew ? Check : Highlighter}
          tone={isNew ? 'success' : 'book'}
        />
      }
    >
      <QuoteCard card={card} highlight={highlight} />
      <View style={styles.note}>
        <SectionHeading variant="overline" title="Your note" />
        <FormInput
          multiline
          isLabelHidden
          label="Your note"
          placeholder="Why does this matter to you?"
          maxLength={MAX_NOTE_LENGTH}
          defaultValue={highlight.note ?? ''}
          onChangeText={(note) => dispatch(noteEdited(note))}
        />
      </View>
      <View style={styles.actions}>
        <ReplayButton card={card} highlight={highlight} style={styles.action} />
        {highlight.text !== '' && (
          <PillButton
            icon={Copy}
            label="Copy"
            onPress={() => void copyHighlight(card, highlight)}
            style={styles.action}
          />
        )}
        <PillButton
          icon={Trash}
          label="Remove"
          color="dangerForeground"
          onPress={() => dispatch(removeOpenHighlight())}
          style={styles.action}
        />
      </View>
      <View style={styles.footer}>
        {card.available && <ShareHighlightButton card={card} highlight={highlight} />}
        <RaisedButton label="Save note" onPress={close} style={styles.footerButton} />
      </View>
    </Sheet>
  );
}

function ShareHighlightButton({ card, highlight }: { card: Card; highlight: SavedHighlight }) {
  const { isSharing, startSharing } = useShare(card, highlight);
  return (
    <RaisedButton
      variant="secondary"
      icon={Share}
      label="Share"
      isLoading={isSharing}
      onPress={startSharing}
      style={styles.footerButton}
    />
  );
}

async function copyHighlight(card: Card, highlight: SavedHighlight): Promise<void> {
  const isCopied = await setStringAsync(`${formatHighlightQuote(highlight)}\n— ${card.title}`);
  if (isCopied) toast.success('Copied');
  else toast.error('Couldn’t copy the passage');
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minHeight: 40 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  footerButton: { flexGrow: 1, minWidth: '45%' },
});
