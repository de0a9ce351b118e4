import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { CONTENT_TYPE_IDS, CONTENT_TYPES } from './contentTypes';
import { Icon, type LucideIcon } from './Icon';
import { IconTile } from './IconTile';

const WIDTH = 264;
const HEIGHT = 208;

const TILE_POSITIONS = {
  podcast: { left: 4, top: 86, transform: [{ rotate: '-10deg' }] },
  book: { left: 34, top: 8, transform: [{ rotate: '-8deg' }] },
  video: { left: 186, top: 2, transform: [{ rotate: '10deg' }] },
  wiki: { left: 217, top: 76, transform: [{ rotate: '12deg' }] },
};

/** The logo's three circles on their tangent line, around `icon`. */
export function StateIllustration({ icon }: { icon: LucideIcon }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={120} cy={88} r={86} fill={colors.selectionBackground} />
        <Circle cx={126} cy={111} r={62} fill={colors.actionBackground} opacity={0.32} />
        <Circle cx={132} cy={134} r={38} fill={colors.actionBackground} />
        <Path
          d="M29 202L223 153"
          stroke={colors.foregroundStrong}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Circle cx={240} cy={149} r={5} fill={colors.premiumBackground} />
      </Svg>
      <View style={styles.icon}>
        <Icon icon={icon} size={34} color="actionForeground" />
      </View>
      {CONTENT_TYPE_IDS.map((type) => (
        <View key={type} style={[styles.tile, TILE_POSITIONS[type]]}>
          <IconTile icon={CONTENT_TYPES[type].icon} tone={type} size={42} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: WIDTH, height: HEIGHT },
  icon: { position: 'absolute', left: 115, top: 117 },
  tile: { position: 'absolute' },
});
