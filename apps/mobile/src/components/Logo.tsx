import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Circle, G, Path } from 'react-native-svg';

export function Logo({ size = 32 }: { size?: number }) {
  return (
    <LinearGradient
      aria-hidden
      colors={['#7c3aed', '#3b1799']}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * 0.23 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G transform="translate(-4 -3) rotate(-32 50 50)">
          <Circle cx={50} cy={43} r={27} fill="#ff6f8b" />
          <Circle cx={50} cy={51} r={19} fill="#ffc257" />
          <Circle cx={50} cy={59} r={11} fill="#fcfded" />
          <Path d="M19 73H71" stroke="#fcfded" strokeWidth={7} strokeLinecap="round" />
          <Circle cx={82} cy={73} r={3.8} fill="#ffc257" />
        </G>
      </Svg>
    </LinearGradient>
  );
}
