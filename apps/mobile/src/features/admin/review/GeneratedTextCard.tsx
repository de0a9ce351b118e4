import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SurfaceCard } from '@/components/SurfaceCard';
import { spacing } from '@/theme';

const BUTTON_PROPS = { variant: 'plain', size: 36, color: 'linkForeground' } as const;

interface GeneratedTextCardProps {
  name: 'summary' | 'hook';
  text: string;
  isEdited: boolean;
  onEdit: () => void;
  /** Absent while the item cannot be generated. */
  onRegenerate?: () => void;
}

export function GeneratedTextCard(props: GeneratedTextCardProps) {
  const { name, text, isEdited, onEdit, onRegenerate } = props;
  return (
    <SurfaceCard tone="accent" style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={isEdited ? Pencil : Sparkles} size={15} color="linkForeground" />
        <AppText role="heading" variant="overline" color="linkForeground" style={styles.title}>
          {isEdited ? 'Edited' : 'Generated'} {name}
        </AppText>
        {onRegenerate && (
          <IconButton
            {...BUTTON_PROPS}
            icon={RefreshCw}
            label={`Regenerate ${name}`}
            onPress={onRegenerate}
          />
        )}
        <IconButton {...BUTTON_PROPS} icon={Pencil} label={`Edit ${name}`} onPress={onEdit} />
      </View>
      <AppText color={text ? 'foregroundStrong' : 'foregroundDefault'}>
        {text || `No ${name} yet.`}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -spacing.sm },
  title: { flex: 1 },
});
