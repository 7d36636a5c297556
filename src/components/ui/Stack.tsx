import { Children } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { useIsTextLarge } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent, and lets its text wrap instead of overflowing. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

export interface RowProps extends StackProps {
  /** With large text, gives each child a line of its own. A flexible child fills its line. */
  isStackedForLargeText?: boolean;
}

export function Column({ gap = 'md', align, justify, isFlexible, isWrapping, style, ...props }: StackProps) {
  const layout: FlexStyle = {
    gap: gap === 'none' ? undefined : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
    flexWrap: isWrapping ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

function StackableRow({ children, style, ...props }: StackProps) {
  const isStacked = useIsTextLarge();
  // A flexible child stays in a row: directly in a column, its `flex` would apply to its height.
  return (
    <Column style={[isStacked ? styles.stack : styles.row, style]} {...props}>
      {Children.map(children, (child) =>
        child ? <View style={isStacked ? styles.row : styles.contents}>{child}</View> : null,
      )}
    </Column>
  );
}

export function Row({ align = 'center', isStackedForLargeText, style, ...props }: RowProps) {
  return isStackedForLargeText ? (
    <StackableRow align={align} style={style} {...props} />
  ) : (
    <Column align={align} style={[styles.row, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stack: { alignItems: 'stretch' },
  contents: { display: 'contents' },
});
