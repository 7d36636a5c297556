import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT, radii, sizes } from '@/theme/tokens';
import { LessonMarkdown } from '../../components/LessonMarkdown';
import { applyMarkdownFormat, type MarkdownFormat, type TextSelection } from '../markdown-formats';

const VIEWS = ['write', 'preview'] as const;

// Ionicons has no glyph for the first three.
const TOOLS: ({ format: MarkdownFormat } & ({ letter: string } | { icon: IconName }))[] = [
  { format: 'heading', letter: 'H' },
  { format: 'bold', letter: 'B' },
  { format: 'italic', letter: 'I' },
  { format: 'list', icon: 'list' },
  { format: 'tip', icon: 'bulb-outline' },
  { format: 'link', icon: 'link' },
];

function FormatToolbar({ onFormat }: { onFormat: (format: MarkdownFormat) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.toolbar}>
      {TOOLS.map((tool) => (
        <Touchable
          key={tool.format}
          aria-label={t(`courseAdmin.formats.${tool.format}.label`)}
          onPress={() => onFormat(tool.format)}
          style={styles.tool}
        >
          {'icon' in tool ? (
            <Icon name={tool.icon} tone="secondary" />
          ) : (
            <Text
              variant="section"
              tone="secondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={tool.format === 'italic' && styles.slantedLetter}
            >
              {tool.letter}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

export interface MarkdownFieldProps extends TextFieldProps {
  onChangeText: (text: string) => void;
}

/** A text field with formatting buttons, and a preview drawn by the member's own renderer. */
export function MarkdownField({ value, onChangeText, ...fieldProps }: MarkdownFieldProps) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('write');
  const inputRef = useRef<TextInput>(null);
  const lastSelection = useRef<TextSelection>(null);
  // The selection is controlled only right after a button has changed the text.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  function applyFormat(format: MarkdownFormat) {
    const selection = lastSelection.current ?? { start: value.length, end: value.length };
    const sample = t(`courseAdmin.formats.${format}.sample`);
    const result = applyMarkdownFormat({ text: value, selection }, format, sample);
    inputRef.current?.focus();
    lastSelection.current = result.selection;
    onChangeText(result.text);
    setForcedSelection(result.selection);
  }

  return (
    <Column>
      <SegmentedControl
        options={VIEWS.map((name) => ({ value: name, label: t(`courseAdmin.lesson.views.${name}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'write' ? (
        <>
          <FormatToolbar onFormat={applyFormat} />
          <TextField
            {...fieldProps}
            ref={inputRef}
            multiline
            value={value}
            selection={forcedSelection}
            onChangeText={(text) => {
              setForcedSelection(undefined);
              onChangeText(text);
            }}
            onSelectionChange={({ nativeEvent }) => {
              lastSelection.current = nativeEvent.selection;
              setForcedSelection(undefined);
            }}
          />
        </>
      ) : (
        <Card>
          {value.trim() ? (
            <LessonMarkdown text={value} />
          ) : (
            <Text tone="muted">{t('courseAdmin.lesson.nothingToPreview')}</Text>
          )}
        </Card>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
  slantedLetter: { fontFamily: undefined, fontStyle: 'italic' },
}));
