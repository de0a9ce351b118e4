import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Skeleton, SkeletonGroup, SkeletonRows } from '@/components/Skeleton';
import { StatusBanner } from '@/components/StatusBanner';
import { TextButton } from '@/components/TextButton';
import { UpgradePrompt } from '@/components/UpgradePrompt';
import { useIsOnline } from '@/features/connectivity/hooks';
import { openPaywall } from '@/features/navigation/openPaywall';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { AskOfflineState } from '../AskOfflineState';
import {
  questionDiscarded,
  selectFailure,
  selectIsSending,
  type PendingQuestion,
} from '../assistantSlice';
import { retryQuestion } from '../assistantThunks';
import { useFreeQuota } from '../hooks';
import { QuestionBubble } from './QuestionBubble';
import { ReplyCaption } from './ReplyCaption';

interface PendingExchangeProps {
  question: PendingQuestion;
  onEdit: (text: string) => void;
}

export function PendingExchange({ question, onEdit }: PendingExchangeProps) {
  const dispatch = useAppDispatch();
  const isSending = useAppSelector(selectIsSending);
  const { text, refine, roadmap } = question.request;
  const editableText = refine || roadmap ? null : text;

  function discardQuestion() {
    dispatch(questionDiscarded());
    if (editableText) onEdit(editableText);
  }

  return (
    <>
      <QuestionBubble text={question.label} isUnsent={!isSending} />
      {isSending ? (
        <ReplySkeleton caption={roadmap ? 'Planning your steps…' : 'Reading the sources…'} />
      ) : (
        <>
          <View style={styles.status}>
            <Icon icon={CircleAlert} size={13} color="dangerForeground" />
            <AppText variant="caption" color="dangerForeground">
              Not sent
            </AppText>
            <TextButton label={editableText ? 'Edit' : 'Remove'} onPress={discardQuestion} />
          </View>
          <FailureNotice isRoadmap={Boolean(roadmap)} />
        </>
      )}
    </>
  );
}

function ReplySkeleton({ caption }: { caption: string }) {
  return (
    <View aria-live="polite" style={styles.skeleton}>
      <ReplyCaption text={caption} />
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton />
        <Skeleton width="92%" />
        <Skeleton width="60%" />
      </SkeletonGroup>
      <SkeletonRows rowCount={3} />
    </View>
  );
}

function FailureNotice({ isRoadmap }: { isRoadmap: boolean }) {
  const dispatch = useAppDispatch();
  // Null for a question that was restored at launch.
  const failure = useAppSelector(selectFailure);
  const isOnline = useIsOnline();
  const quota = useFreeQuota();
  const sendAgain = () => void dispatch(retryQuestion());

  if (!isOnline) {
    const detail = `We kept your question${quota ? ', and retrying won’t count it twice' : ''}.`;
    return <AskOfflineState detail={detail} onRetry={sendAgain} />;
  }
  if (
    quota &&
    (isRoadmap ? quota.roadmapsRemaining : quota.questionsRemaining) === 0 &&
    failure?.kind === 'limit'
  ) {
    return (
      <UpgradePrompt
        title={isRoadmap ? 'That was today’s roadmap' : 'That’s all for today'}
        subtitle={`Resets at ${quota.resetTimeText}`}
        message="We kept your question. With Premium it’s answered now, and so is every one after it."
        onPress={() => openPaywall(failure.code)}
      />
    );
  }

  const isServerFailure = failure && failure.kind !== 'offline' && failure.kind !== 'limit';
  return (
    <StatusBanner
      icon={isServerFailure ? CloudAlert : RefreshCw}
      tone={isServerFailure ? 'danger' : 'accent'}
      title={isServerFailure ? 'That didn’t work' : 'Ready when you are'}
      message={isServerFailure ? failure.message : 'We kept your question.'}
      action={{ label: 'Retry', onPress: sendAgain }}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.gap,
  },
  skeleton: { gap: spacing.md },
});
