export function CourseBuilderScreen() {
  return null;
}
