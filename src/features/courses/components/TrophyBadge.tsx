import Ionicons from '@expo/vector-icons/Ionicons';
import { LinearGradient } from 'expo-linear-gradient';
import { useColors } from '@/theme/theme';

/** Gold in both themes. The `points` tone of `IconCircle` is brown in the light one. */
export function TrophyBadge({ size }: { size: number }) {
  const { heroStart, heroEnd, gold } = useColors();
  return (
    <LinearGradient
      colors={[heroStart, heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Ionicons aria-hidden name="trophy" size={size / 2} color={gold} />
    </LinearGradient>
  );
}
