import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Covers its parent briefly after it mounts, so that the second tap of a double tap cannot press a
 * button that has just appeared under the pointer.
 */
export function TapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    isActive && <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
  );
}
