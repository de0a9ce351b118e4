import { StyleSheet, View } from 'react-native';

import { tones, useTheme, type Tone } from '@/theme';

import { Icon, type LucideIcon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'accent', size = 32, isRound }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const borderRadius = size * (isRound ? 0.5 : 0.32);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
