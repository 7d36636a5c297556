import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { radii } from '@/theme/tokens';
import { COURSE_THUMBNAIL_SIZE } from './CourseCard';

function CourseCardBlocks({ cardCount }: { cardCount: number }) {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index}>
      <Row>
        <SkeletonBlock width={COURSE_THUMBNAIL_SIZE} height={COURSE_THUMBNAIL_SIZE} radius={radii.control} />
        <Column isFlexible>
          <SkeletonBlock width="75%" />
          <SkeletonBlock width="35%" height={10} />
          <SkeletonBlock height={6} />
        </Column>
      </Row>
    </Card>
  ));
}

export function CourseListSkeleton() {
  return (
    <Skeleton>
      <CourseCardBlocks cardCount={4} />
    </Skeleton>
  );
}

/** A cover card above rows: the shape of the Learn tab and of a course. */
export function CourseSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock height={130} radius={radii.control} />
        <SkeletonBlock width="60%" height={16} />
        <SkeletonBlock height={6} />
        <SkeletonBlock width="40%" height={10} />
      </Card>
      <CourseCardBlocks cardCount={3} />
    </Skeleton>
  );
}

export function LessonSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={6} />
      <SkeletonBlock width="65%" height={24} />
      <SkeletonBlock height={200} radius={radii.card} />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </Skeleton>
  );
}

export function QuizSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={6} />
      {[0, 1].map((index) => (
        <Card key={index}>
          <SkeletonBlock width="25%" height={10} />
          <SkeletonBlock width="80%" height={16} />
          <SkeletonBlock height={46} radius={radii.control} />
          <SkeletonBlock height={46} radius={radii.control} />
          <SkeletonBlock height={46} radius={radii.control} />
        </Card>
      ))}
    </Skeleton>
  );
}

/** Two metric cards, for use inside a `Skeleton`. */
export function MetricBlocks() {
  return (
    <Row>
      {[0, 1].map((index) => (
        <Column key={index} isFlexible>
          <SkeletonBlock height={128} radius={radii.card} />
        </Column>
      ))}
    </Row>
  );
}

export function ReportSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock height={44} radius={radii.control} />
      <MetricBlocks />
      <SkeletonBlock height={260} radius={radii.card} />
    </Skeleton>
  );
}
