import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/app/constants/theme';
import { formatCount } from '@/app/domain/format/text';
import { useActions, useAppState } from '@/app/hooks/useAppState';
import type { Corruption } from '@/app/store/appStore';

import { Notice } from './ui/Notice';

const WRITE_FAILURE_MESSAGES = {
  failed: "Couldn't save your last change.",
  tooLarge: 'Too many zones to save on this device. Delete some to save your changes.',
};

function formatCorruption(corruption: Corruption): string {
  const { zonesReset, droppedZoneCount, settingsReset } = corruption;
  const sentences = [
    zonesReset && 'Your saved zones were damaged and had to be reset.',
    droppedZoneCount > 0 && `${formatCount(droppedZoneCount, 'damaged zone')} had to be removed.`,
    settingsReset && 'Damaged settings were reset to their defaults.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Reports corrupt data and failed writes. Every screen that stays open after a write shows it. */
export function StorageNotices(): ReactNode {
  const corruption = useAppState((state) => state.corruption);
  const writeFailure = useAppState((state) => state.writeFailure);
  const { dismissCorruption, retryWrite } = useActions();
  if (!corruption && !writeFailure) return null;

  return (
    <View style={styles.container}>
      {writeFailure && (
        <Notice
          icon="alert-circle"
          accent="red"
          message={WRITE_FAILURE_MESSAGES[writeFailure]}
          action={{ label: 'Retry', onPress: retryWrite }}
        />
      )}
      {corruption && (
        <Notice
          icon="warning"
          accent="red"
          message={formatCorruption(corruption)}
          action={{ label: 'Dismiss', onPress: dismissCorruption }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
