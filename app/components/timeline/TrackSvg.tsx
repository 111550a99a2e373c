import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';

/** A canvas as wide as its parent, for shapes with percentage coordinates. */
export function TrackSvg({ height, children }: { height: number; children: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    // The native views resolve percentages once, so they must remount when the track is resized.
    <Svg key={`${width}/${fontScale}`} width="100%" height={height}>
      {children}
    </Svg>
  );
}
