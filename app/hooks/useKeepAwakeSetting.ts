import { useEffect } from 'react';

import { useServices } from '@/app/contexts/AppContext';

import { useSetting } from './useAppState';

/** Keeps the screen on while the keepAwake setting is true. */
export function useKeepAwakeSetting(): void {
  const { keepAwake } = useServices();
  const isEnabled = useSetting('keepAwake');
  useEffect(() => {
    if (!isEnabled) return;
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [keepAwake, isEnabled]);
}
