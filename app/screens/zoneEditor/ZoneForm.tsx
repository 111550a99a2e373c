import { type ReactNode, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Button, ButtonRow, buttonWidths } from '@/app/components/ui/Button';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { ScreenFooter } from '@/app/components/ui/Screen';
import { ZoneTile } from '@/app/components/ZoneTile';
import { spacing } from '@/app/constants/theme';
import { findCityById } from '@/app/domain/search/catalog';
import { MONDAY_TO_FRIDAY } from '@/app/domain/shifts';
import type { ZoneDraft } from '@/app/domain/zone';
import { getFieldError } from '@/app/domain/zoneDraft';

import { LabelField } from './LabelField';
import { LocationField } from './LocationField';
import { WorkingDaysField } from './WorkingDaysField';
import { WorkingHoursField } from './WorkingHoursField';

interface ZoneFormProps {
  draft: ZoneDraft;
  /** undefined for a zone that has not been saved. */
  zoneId?: string;
  onChange: (changes: Partial<ZoneDraft>) => void;
  onChangeLocation: () => void;
  /** Called only if draft is valid. */
  onSave: () => void;
  onDelete: () => void;
}

export function ZoneForm({
  draft,
  zoneId,
  onChange,
  onChangeLocation,
  onSave,
  onDelete,
}: ZoneFormProps): ReactNode {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isLabelFocused, setIsLabelFocused] = useState(false);
  const [labelTop, setLabelTop] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const countryCode = useMemo(() => findCityById(draft.cityId)?.countryCode ?? '', [draft.cityId]);

  const labelError = getFieldError(draft, 'label');
  // An empty label is a normal step in retyping it.
  const visibleLabelError = isSubmitted || draft.label.trim() !== '' ? labelError : undefined;
  const workDaysError = getFieldError(draft, 'workDays');
  const previewZone = {
    ...draft,
    label: labelError ? draft.cityName : draft.label.trim(),
    workDays: workDaysError ? MONDAY_TO_FRIDAY : draft.workDays,
  };

  function scrollToLabel(): void {
    scrollViewRef.current?.scrollTo({ y: labelTop, animated: false });
  }

  function handleSave(): void {
    Keyboard.dismiss();
    setIsSubmitted(true);
    // An error announces itself only when it appears.
    const visibleError = visibleLabelError ?? workDaysError;
    if (visibleError) AccessibilityInfo.announceForAccessibility(visibleError);

    if (labelError) scrollToLabel();
    else if (workDaysError) scrollViewRef.current?.scrollToEnd({ animated: false });
    else onSave();
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.scrollContent}
        // The keyboard shrinks the viewport, which can hide the focused field.
        onLayout={() => isLabelFocused && scrollToLabel()}
        onContentSizeChange={() => visibleLabelError && scrollToLabel()}
      >
        <View
          style={styles.fieldsAboveLabel}
          onLayout={({ nativeEvent }) => setLabelTop(nativeEvent.layout.height + spacing.md)}
        >
          <ZoneTile zone={previewZone} testID="zone-preview" />
          <LocationField
            cityName={draft.cityName}
            countryCode={countryCode}
            onPress={onChangeLocation}
          />
        </View>
        <LabelField
          label={draft.label}
          zoneId={zoneId}
          error={visibleLabelError}
          onChange={(label) => onChange({ label })}
          onFocusChange={setIsLabelFocused}
        />
        <WorkingHoursField hours={draft} cityName={draft.cityName} onChange={onChange} />
        <WorkingDaysField
          workDays={draft.workDays}
          countryCode={countryCode}
          error={workDaysError}
          onChange={(workDays) => onChange({ workDays })}
        />
      </ScrollView>
      <ScreenFooter>
        <ButtonRow>
          {zoneId !== undefined && (
            <Button
              label="Delete"
              variant="secondaryDestructive"
              onPress={onDelete}
              style={buttonWidths.narrow}
            />
          )}
          <Button label="Save" variant="primary" onPress={handleSave} style={buttonWidths.wide} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  fieldsAboveLabel: { gap: spacing.md },
});
