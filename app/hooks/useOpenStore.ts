import { useCallback, useEffect, useState } from 'react';

import type { Services } from '@/app/services/services';
import { openStore, type OpenStoreResult } from '@/app/store/openStore';

interface OpenStoreState {
  /** null until the first read has finished. */
  result: OpenStoreResult | null;
  retryRead: () => void;
}

export function useOpenStore(services: Services): OpenStoreState {
  const [result, setResult] = useState<OpenStoreResult | null>(null);
  const readStorage = useCallback(() => {
    void openStore(services).then(setResult);
  }, [services]);
  useEffect(readStorage, [readStorage]);
  return { result, retryRead: readStorage };
}
