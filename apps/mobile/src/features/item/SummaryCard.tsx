import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SurfaceCard } from '@/components/SurfaceCard';
import { spacing } from '@/theme';

export function SummaryCard({ summary }: { summary: string }) {
  if (!summary) return null;
  return (
    <SurfaceCard tone="accent" style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={Sparkles} size={15} color="linkForeground" />
        <AppText role="heading" variant="overline" color="linkForeground">
          AI summary
        </AppText>
      </View>
      <AppText color="foregroundStrong">{summary}</AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
