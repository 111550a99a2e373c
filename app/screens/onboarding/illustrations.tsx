import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimelineCard } from '@/app/components/timeline/TimelineCard';
import { Icon } from '@/app/components/ui/Icon';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Section } from '@/app/components/ui/Section';
import { Text } from '@/app/components/ui/Text';
import { fieldStyles } from '@/app/components/ui/TextField';
import { ZoneTile } from '@/app/components/ZoneTile';
import { spacing } from '@/app/constants/theme';
import type { Participant } from '@/app/domain/participant';
import { getEpochDay } from '@/app/domain/time/calendar';
import { MINUTES_PER_HOUR } from '@/app/domain/time/units';
import { createTimelineDay } from '@/app/domain/timeline';
import type { ZoneDraft } from '@/app/domain/zone';
import { createDraft } from '@/app/domain/zoneDraft';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

function createExample(
  cityName: string,
  tzId: string,
  startHour = 9,
  endHour = 17,
): ZoneDraft & Participant {
  const hours = { workStart: startHour * MINUTES_PER_HOUR, workEnd: endHour * MINUTES_PER_HOUR };
  return { id: tzId, ...createDraft({ cityId: '', cityName, tzId }, hours) };
}

const NEW_YORK = createExample('New York', 'America/New_York');
const LONDON = createExample('London', 'Europe/London');
const CLOCK_EXAMPLES = [
  NEW_YORK,
  LONDON,
  createExample('Tokyo', 'Asia/Tokyo'),
  createExample('Sydney', 'Australia/Sydney'),
];
const LABEL_EXAMPLE = { ...createExample('Manila', 'Asia/Manila', 22, 6), label: 'Night Support' };
const TIMELINE_EXAMPLES = [
  LONDON,
  NEW_YORK,
  createExample('Berlin', 'Europe/Berlin', 9, 17.5),
  createExample('São Paulo', 'America/Sao_Paulo', 10, 18),
];

/** A fixed weekday, so that the illustration also shows an overlap on weekends. */
const TIMELINE_EXAMPLE_DAY = getEpochDay(Date.UTC(2026, 0, 14));

export function ClocksIllustration(): ReactNode {
  const tileCount = useScreenLayout().scaledHeight >= 780 ? 4 : 2;
  return (
    <View style={layoutStyles.stack}>
      {CLOCK_EXAMPLES.slice(0, tileCount).map((zone) => (
        <ZoneTile key={zone.id} zone={zone} />
      ))}
    </View>
  );
}

export function LabelIllustration(): ReactNode {
  return (
    <Section title="Label">
      <View style={[fieldStyles.frame, fieldStyles.focused]}>
        <Text variant="input" numberOfLines={1} style={layoutStyles.shrink}>
          {LABEL_EXAMPLE.label}
          <Text variant="input" color="amber">
            |
          </Text>
        </Text>
      </View>
      <View style={styles.arrow}>
        <Icon name="arrow-down" color="secondary" />
      </View>
      <ZoneTile zone={LABEL_EXAMPLE} />
    </Section>
  );
}

export function TimelineIllustration(): ReactNode {
  const timelineDay = useMemo(
    () => createTimelineDay(TIMELINE_EXAMPLES, LONDON.tzId, TIMELINE_EXAMPLE_DAY),
    [],
  );
  return <TimelineCard timelineDay={timelineDay} />;
}

const styles = StyleSheet.create({
  arrow: { alignItems: 'center', paddingVertical: spacing.xs },
});
