import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FormInput } from '@/components/FormInput';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { formatBytes } from '@/formatting';
import type { PickedFile } from '@/services/filePicker';
import { createThemedStyles, radii, spacing } from '@/theme';

const MAX_LINK_LENGTH = 2000;

export function LinkInput(props: ComponentProps<typeof FormInput>) {
  return (
    <FormInput
      isLabelHidden
      icon={Link}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      maxLength={MAX_LINK_LENGTH}
      {...props}
    />
  );
}

interface AttachedFileProps {
  file: PickedFile;
  disabled: boolean;
  onRemove: () => void;
}

export function AttachedFile({ file, disabled, onRemove }: AttachedFileProps) {
  const styles = useStyles();
  return (
    <View style={styles.attachment}>
      <Icon icon={FileText} size={18} color="linkForeground" />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </AppText>
        {file.sizeBytes ? <AppText variant="caption">{formatBytes(file.sizeBytes)}</AppText> : null}
      </View>
      <IconButton
        icon={X}
        variant="plain"
        label={`Remove ${file.name}`}
        disabled={disabled}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  attachment: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.selectionBackground,
  },
  text: { flex: 1 },
}));
