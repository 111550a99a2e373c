import type { ReactNode } from 'react';

import { useAnnouncement } from '@/app/hooks/useAnnouncement';

import { Logo } from './Logo';
import { Button } from './ui/Button';
import { ScreenEmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

const ERROR_TEXTS = {
  readFailed: {
    title: "Couldn't open your zones",
    message: "This device's storage didn't answer. Nothing was changed or deleted.",
  },
  newerVersion: {
    title: 'Update Amberline',
    message:
      'Your zones were saved by a newer version. Update the app to open them. Nothing was changed.',
  },
  renderFailed: {
    title: 'Something went wrong',
    message: "This screen couldn't be shown. Your zones and settings are untouched.",
  },
};

interface ErrorScreenProps {
  kind: keyof typeof ERROR_TEXTS;
  onRetry?: () => void;
}

export function ErrorScreen({ kind, onRetry }: ErrorScreenProps): ReactNode {
  const { title, message } = ERROR_TEXTS[kind];
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen>
      <ScreenEmptyState illustration={<Logo size={84} />} title={title} message={message}>
        {onRetry && <Button label="Retry" icon="refresh" variant="primary" onPress={onRetry} />}
      </ScreenEmptyState>
    </Screen>
  );
}
