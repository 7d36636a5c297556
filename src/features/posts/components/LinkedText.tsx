import { Text, type TextProps } from '@/components/ui/Text';
import { openWebPage, splitTextByUrls } from '../links';

/** Selectable text whose web addresses can be tapped. */
export function LinkedText({ text, tone }: { text: string; tone?: TextProps['tone'] }) {
  return (
    <Text selectable tone={tone}>
      {splitTextByUrls(text).map((part, index) =>
        part.isUrl ? (
          <Text
            key={index}
            role="link"
            tone="accent"
            onPress={() => openWebPage(part.text)}
            style={{ textDecorationLine: 'underline' }}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
