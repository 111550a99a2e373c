import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '@/app/constants/theme';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 84 80">
      <Rect x={0} y={14} width={56} height={12} rx={6} fill={colors.span} />
      <Rect x={14} y={34} width={56} height={12} rx={6} fill={colors.span} />
      <Rect x={28} y={54} width={56} height={12} rx={6} fill={colors.span} />
      <Rect x={34} y={0} width={16} height={80} rx={5} fill={colors.amber} />
    </Svg>
  );
}
