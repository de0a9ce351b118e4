import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Logo } from '@/components/Logo';
import { spacing } from '@/theme';

export function ReplyCaption({ text }: { text: string }) {
  return (
    <View style={styles.row}>
      <Logo size={22} />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: 2 },
  text: { flex: 1 },
});
