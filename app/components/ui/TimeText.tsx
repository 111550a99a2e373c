import { type ReactNode, useState } from 'react';

import { typography } from '@/app/constants/theme';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { Text, type TextProps } from './Text';

export const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

function preventInnerBreaks(text: string): string {
  return (
    text
      .replace(/ (?=[AP]M|\d\dm)/g, NO_BREAK_SPACE)
      // A range in 12h format can be wider than a line, so it may break at its dash.
      .replace(/[^M]–/g, `$&${WORD_JOINER}`)
  );
}

/** Text that, if it wraps, ends no line inside "2:30 PM", "3h 00m" or "14:00–17:00". */
export function TimeText({
  children,
  variant = 'body',
  ...props
}: TextProps & { children: string }): ReactNode {
  const lineHeight = typography[variant].lineHeight * useScreenLayout().fontScale;
  const [isWrapped, setIsWrapped] = useState(false);
  return (
    <Text
      variant={variant}
      onLayout={({ nativeEvent }) => setIsWrapped(nativeEvent.layout.height > 1.5 * lineHeight)}
      {...props}
    >
      {isWrapped ? preventInnerBreaks(children) : children}
    </Text>
  );
}
