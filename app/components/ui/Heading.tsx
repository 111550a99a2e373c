import type { ReactNode } from 'react';

import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { Text, type TextProps } from './Text';

/** With large text a heading scales from the next smaller size, so that its words fit a line. */
const LARGE_TEXT_VARIANTS = { title: 'header', header: 'label', label: 'body' } as const;

interface HeadingProps extends TextProps {
  variant?: keyof typeof LARGE_TEXT_VARIANTS;
}

export function Heading({ variant = 'header', ...props }: HeadingProps): ReactNode {
  const { isLargeText } = useScreenLayout();
  return (
    <Text
      role="heading"
      variant={isLargeText ? LARGE_TEXT_VARIANTS[variant] : variant}
      isBold
      {...props}
    />
  );
}
