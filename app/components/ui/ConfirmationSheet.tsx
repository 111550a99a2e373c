import type { ReactNode } from 'react';

import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { Button, ButtonRow, buttonWidths } from './Button';
import { Heading } from './Heading';
import { IconCircle, type IconName } from './Icon';
import { Sheet, SheetBody, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps extends SheetProps {
  icon: IconName;
  title: string;
  message: string;
  cancelLabel?: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before an action that destroys data. */
export function ConfirmationSheet({
  isVisible,
  onClose,
  icon,
  title,
  message,
  cancelLabel = 'Cancel',
  confirmLabel,
  onConfirm,
}: ConfirmationSheetProps): ReactNode {
  const { isShort } = useScreenLayout();
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <SheetBody>
        {!isShort && <IconCircle name={icon} accent="red" />}
        <Heading>{title}</Heading>
        <Text color="secondary">{message}</Text>
      </SheetBody>
      <ButtonRow>
        <Button label={cancelLabel} onPress={onClose} style={buttonWidths.half} />
        <Button
          label={confirmLabel}
          variant="destructive"
          onPress={onConfirm}
          style={buttonWidths.half}
        />
      </ButtonRow>
    </Sheet>
  );
}
