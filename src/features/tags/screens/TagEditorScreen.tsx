import type { ScreenProps } from '@/lib/screen-types';
import { TagForm } from '../components/TagForm';

export function TagEditorScreen({ route }: ScreenProps<'TagEditor'>) {
  return <TagForm tag={route.params?.tag} />;
}
