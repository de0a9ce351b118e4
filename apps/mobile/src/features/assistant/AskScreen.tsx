import { router, useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useCallback, useEffect, useRef } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useIsOnline } from '@/features/connectivity/hooks';
import { invalidateUser } from '@/features/session/sessionApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useTheme } from '@/theme';

import { AskWelcome } from './AskWelcome';
import { conversationOpened, selectPendingQuestion, selectThreadId } from './assistantSlice';
import { Composer, type ComposerHandle } from './Composer';
import { Conversation } from './conversation/Conversation';
import { useFreeQuota } from './hooks';
import { QuotaIndicator } from './QuotaIndicator';

type AskParams = { itemId?: string };

/** Starts a conversation about the route's `itemId`, then clears the parameter. */
function useItemParameter(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<{ setParams: (params: AskParams) => void }>();
  const { itemId } = useLocalSearchParams<AskParams>();
  useEffect(() => {
    if (!itemId) return;
    dispatch(conversationOpened({ itemId }));
    navigation.setParams({ itemId: undefined });
  }, [dispatch, itemId, navigation]);
}

/** Refetches the quota on focus, because other devices spend it too, and at the daily reset. */
function useQuotaRefresh(): void {
  const dispatch = useAppDispatch();
  const hasReset = useFreeQuota()?.hasReset;
  const refreshQuota = useCallback(() => {
    dispatch(invalidateUser());
  }, [dispatch]);
  useFocusEffect(refreshQuota);
  useEffect(() => {
    if (hasReset) refreshQuota();
  }, [hasReset, refreshQuota]);
}

export function AskScreen() {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const threadId = useAppSelector(selectThreadId);
  const hasConversation = useAppSelector(selectPendingQuestion) !== null || threadId !== null;
  const composerRef = useRef<ComposerHandle>(null);
  useItemParameter();
  useQuotaRefresh();

  const actions = (
    <>
      <QuotaIndicator />
      {hasConversation ? (
        <IconButton
          icon={SquarePen}
          label="New conversation"
          onPress={() => dispatch(conversationOpened({}))}
        />
      ) : (
        <IconButton icon={History} label="History" onPress={() => router.push('/threads')} />
      )}
    </>
  );

  return (
    <Screen
      edges={['top']}
      tint={isOnline && !hasConversation ? colors.selectionBackground : undefined}
      header={<ScreenHeader title="Ask" actions={actions} />}
    >
      {hasConversation ? (
        <Conversation
          threadId={threadId}
          onEditQuestion={(text) => composerRef.current?.insertText(text)}
        />
      ) : (
        <AskWelcome />
      )}
      <Composer ref={composerRef} />
    </Screen>
  );
}
