import { StyleSheet, View } from 'react-native';

import type { Item } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';

import { getLinkHandler } from './links';

/** The source and the licence of `item`, each linked if it has a URL. */
export function SourceCredit({ item }: { item: Item }) {
  const { sourceName, sourceUrl, licenseName, licenseUrl } = item;
  return (
    <View style={styles.credits}>
      <Credit label="Source" name={sourceName ?? sourceUrl} url={sourceUrl} />
      <Credit label="Licence" name={licenseName} url={licenseUrl} />
    </View>
  );
}

function Credit({ label, name, url }: { label: string; name: string | null; url: string | null }) {
  if (!name) return null;
  const openLink = getLinkHandler(url);
  const text = (
    <AppText variant="bodySmall" color="foregroundSubtle">
      {label}:{' '}
      <AppText variant="bodySmall" weight="bold" color={openLink && 'linkForeground'}>
        {name}
      </AppText>
    </AppText>
  );
  if (!openLink) return <View style={styles.credit}>{text}</View>;
  return (
    <Touchable role="link" onPress={openLink} style={styles.credit}>
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  credits: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  credit: { minHeight: MIN_TOUCH_TARGET, flexShrink: 1, justifyContent: 'center' },
});
