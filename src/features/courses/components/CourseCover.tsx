import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import type { CourseSummary } from '@/api/courses.api';
import { MediaImage } from '@/components/media/MediaImage';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { getDueStatus } from '../due-date';

export interface CourseCoverProps {
  course: Pick<CourseSummary, 'cover' | 'dueAt' | 'progress'>;
  aspectRatio: number;
}

/** The picture at the top of a flush card, with the due date on it. */
export function CourseCover({ course, aspectRatio }: CourseCoverProps) {
  const colors = useColors();
  const dueStatus = getDueStatus(course);
  return (
    <View style={{ aspectRatio }}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        end={{ x: 1, y: 1 }}
        style={styles.fallback}
      >
        {!course.cover && <Icon name="school" size={56} tone="onFill" />}
      </LinearGradient>
      {course.cover && <MediaImage media={course.cover} style={StyleSheet.absoluteFill} />}
      {dueStatus && (
        <Chip
          tone="onFill"
          icon={dueStatus.isOverdue ? 'alert-circle' : undefined}
          label={dueStatus.label}
          style={styles.dueChip}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  dueChip: { position: 'absolute', top: spacing.md, right: spacing.md },
});
