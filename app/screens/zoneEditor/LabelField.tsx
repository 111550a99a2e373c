import { type ReactNode, useState } from 'react';

import { FieldMessage } from '@/app/components/ui/FieldMessage';
import { Section } from '@/app/components/ui/Section';
import { Text } from '@/app/components/ui/Text';
import { TextField } from '@/app/components/ui/TextField';
import { useAppStore } from '@/app/contexts/AppContext';
import { foldLabel } from '@/app/domain/label';
import { getLabelLength, MAX_LABEL_LENGTH } from '@/app/domain/zone';

interface LabelFieldProps {
  label: string;
  zoneId?: string;
  error?: string;
  onChange: (label: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function LabelField({
  label,
  zoneId,
  error,
  onChange,
  onFocusChange,
}: LabelFieldProps): ReactNode {
  const store = useAppStore();
  // Read once: after Save, the closing form would otherwise warn about its own zone.
  const [otherLabels] = useState(() =>
    store
      .getState()
      .zones.filter((zone) => zone.id !== zoneId)
      .map((zone) => foldLabel(zone.label)),
  );

  return (
    <Section title="Label">
      <TextField
        label="Label"
        value={label}
        onChangeText={onChange}
        onFocusChange={onFocusChange}
        hasError={error !== undefined}
        autoCapitalize="words"
        returnKeyType="done"
        suffix={
          <Text aria-hidden variant="caption" color="secondary">
            {`${getLabelLength(label)}/${MAX_LABEL_LENGTH}`}
          </Text>
        }
      />
      {error !== undefined && <FieldMessage message={error} />}
      {error === undefined && otherLabels.includes(foldLabel(label)) && (
        <FieldMessage severity="warning" message="Another zone already has this label." />
      )}
    </Section>
  );
}
