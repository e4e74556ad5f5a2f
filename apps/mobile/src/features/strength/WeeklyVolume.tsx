import { toEpochDay } from '@cycling/core/time/localDate';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useMemo, useState } from 'react';
import { useUnits } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { IconButton } from '../../ui/Button';
import { Chart } from '../../ui/chart/Chart';
import type { ChartSpec } from '../../ui/chart/chartSpec';
import { formatDate } from '../../ui/format/dates';
import { Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Table } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { loadWeeklyVolume, type VolumeWeek } from '../../use-cases/strength/progress';
import { MUSCLE_GROUP_LABELS, VOLUME_TERM } from './labels';

function MuscleGroupTable({ muscleGroups }: VolumeWeek): ReactNode {
  const { weight } = useUnits();
  const maxSetCount = muscleGroups[0]?.workingSetCount;
  if (!maxSetCount)
    return (
      <Text color="muted" align="center">
        No gym workouts in this week.
      </Text>
    );
  return (
    <Table
      label="Volume by muscle group"
      rows={muscleGroups}
      columns={[
        {
          title: 'Muscles',
          flex: 3,
          renderCell: ({ muscleGroup }) => (
            <Text variant="caption">{MUSCLE_GROUP_LABELS[muscleGroup]}</Text>
          ),
        },
        { title: 'Sets', flex: 1.2, renderCell: ({ workingSetCount }) => String(workingSetCount) },
        {
          title: '',
          flex: 4,
          align: 'left',
          renderCell: ({ muscleGroup, workingSetCount }) => (
            <ProgressBar
              label={MUSCLE_GROUP_LABELS[muscleGroup]}
              fraction={workingSetCount / maxSetCount}
              height={12}
            />
          ),
        },
        {
          title: `Volume, ${weight.unit}`,
          flex: 3,
          renderCell: ({ volumeKg }) => weight.getQuantity(volumeKg || null, 0).value,
        },
      ]}
    />
  );
}

function WeekBrowser({ weeks }: { readonly weeks: readonly VolumeWeek[] }): ReactNode {
  const colors = useColors();
  const { weight } = useUnits();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const weekIndex =
    selectedIndex ?? weeks.map(({ workingSetCount }) => workingSetCount > 0).lastIndexOf(true);
  const week = weeks[weekIndex];
  const spec = useMemo(
    (): ChartSpec => ({
      xAxis: { kind: 'date' },
      yAxis: { unit: weight.unit },
      series: [
        {
          name: 'Volume',
          type: 'bar',
          color: colors.blue,
          points: weeks.map(({ weekStart, volumeKg }) => [
            toEpochDay(weekStart),
            weight.fromSi(volumeKg),
          ]),
        },
      ],
    }),
    [weeks, weight, colors],
  );
  if (!week)
    return (
      <Text color="muted">
        Finish a gym workout to see how much each muscle group works per week.
      </Text>
    );
  return (
    <>
      <Chart
        label="Volume by week"
        spec={spec}
        height={150}
        cursorX={toEpochDay(week.weekStart)}
        onCursorChange={(epochDay) =>
          setSelectedIndex(weeks.findIndex(({ weekStart }) => toEpochDay(weekStart) === epochDay))
        }
      />
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          isDisabled={weekIndex === 0}
          onPress={() => setSelectedIndex(weekIndex - 1)}
        />
        <Text variant="strong">
          {week === weeks.at(-1)
            ? 'This week'
            : `Week of ${formatDate(week.weekStart, 'dayMonth')}`}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next week"
          isDisabled={week === weeks.at(-1)}
          onPress={() => setSelectedIndex(weekIndex + 1)}
        />
      </Row>
      <MuscleGroupTable {...week} />
    </>
  );
}

export function WeeklyVolume(): ReactNode {
  return (
    <Section title="Weekly volume" term={VOLUME_TERM} gap="xs">
      <QueryView query={useRiderQuery(loadWeeklyVolume, [])}>
        {(weeks) => <WeekBrowser weeks={weeks} />}
      </QueryView>
    </Section>
  );
}
