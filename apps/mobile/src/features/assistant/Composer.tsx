import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Keyboard, StyleSheet, Text, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { InlineError } from '@/components/InlineError';
import { useIsOnline } from '@/features/connectivity/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createThemedStyles, fontFamilies, spacing, useIsNarrow, useTheme } from '@/theme';

import { MAX_QUESTION_LENGTH } from './assistantApi';
import {
  selectIsSending,
  selectItemId,
  selectPendingQuestion,
  selectThreadId,
} from './assistantSlice';
import { askQuestion } from './assistantThunks';
import { ItemChip } from './ItemChip';

const COUNTER_THRESHOLD = MAX_QUESTION_LENGTH * 0.9;
const TEXT_INSET = 11;

export interface ComposerHandle {
  /** Puts `text` before the draft and focuses the input. */
  insertText: (text: string) => void;
}

export function Composer({ ref }: { ref: Ref<ComposerHandle> }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const maxVisibleLineCount = useIsNarrow() ? 3 : 5;
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const itemId = useAppSelector(selectItemId);
  const isSending = useAppSelector(selectIsSending);
  const hasThread = useAppSelector(selectThreadId) !== null;
  const hasPendingQuestion = useAppSelector(selectPendingQuestion) !== null;
  // Offline, a second question would replace the one that is waiting for a retry.
  const isBlocked = !useIsOnline() && hasPendingQuestion;
  const question = draft.trim();
  const canSend =
    question !== '' && question.length <= MAX_QUESTION_LENGTH && !isSending && !isBlocked;
  const prompt = hasThread ? 'Ask a follow-up' : 'Ask anything';

  useImperativeHandle(ref, () => ({
    insertText(text) {
      setDraft((currentDraft) => `${text} ${currentDraft}`.trim());
      inputRef.current?.focus();
    },
  }));

  function submitQuestion() {
    if (!canSend) return;
    setDraft('');
    Keyboard.dismiss();
    void dispatch(askQuestion(question));
  }

  return (
    <View style={styles.composer}>
      {itemId && <ItemChip itemId={itemId} />}
      <LengthCounter length={question.length} />
      <View style={[styles.field, isBlocked && styles.blocked, isFocused && styles.focused]}>
        <View style={styles.inputFrame}>
          {/* An invisible copy of the draft sets the height of the input that covers it. */}
          <Text
            aria-hidden
            numberOfLines={maxVisibleLineCount}
            style={[styles.text, styles.invisible]}
          >
            {`${draft.slice(0, MAX_QUESTION_LENGTH)}\u00a0`}
          </Text>
          <TextInput
            ref={inputRef}
            multiline
            aria-label="Your question"
            placeholder={isBlocked ? 'Reconnect to ask' : prompt}
            placeholderTextColor={colors.foregroundSubtle}
            selectionColor={colors.inverseOutline}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            returnKeyType="send"
            blurOnSubmit
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={submitQuestion}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.text, styles.input, StyleSheet.absoluteFill]}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant={isBlocked ? 'plain' : 'primary'}
          disabled={!canSend}
          onPress={submitQuestion}
        />
      </View>
    </View>
  );
}

function LengthCounter({ length }: { length: number }) {
  if (length < COUNTER_THRESHOLD) return null;
  const countText = `${length.toLocaleString()} of ${MAX_QUESTION_LENGTH.toLocaleString()} characters`;
  return length > MAX_QUESTION_LENGTH ? (
    <InlineError message={`${countText}. Shorten it to send.`} />
  ) : (
    <AppText variant="caption" align="right">
      {countText}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { gap: 6, paddingHorizontal: spacing.lg, paddingTop: 6, paddingBottom: spacing.gap },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: 5,
    paddingLeft: spacing.lg,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.cardBackground,
  },
  focused: { borderColor: colors.progressForeground },
  blocked: { borderColor: colors.controlBackground, backgroundColor: colors.controlBackground },
  inputFrame: { flex: 1, marginVertical: -2 },
  text: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  invisible: { marginVertical: TEXT_INSET, opacity: 0 },
  input: {
    padding: 0,
    paddingTop: TEXT_INSET,
    paddingBottom: TEXT_INSET,
    color: colors.foregroundStrong,
    textAlignVertical: 'top',
    // The field's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
