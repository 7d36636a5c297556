import { View } from 'react-native';
import { useColors } from '@/theme/theme';

export function Divider({ inset = 0 }: { inset?: number }) {
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: useColors().border }} />;
}
