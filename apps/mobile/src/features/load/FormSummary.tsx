import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { PaidGate, usePaidFeature } from '../../context/paidFeature';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sparkline } from '../../ui/chart/Sparkline';
import { formatNumber, formatSigned } from '../../ui/format/numbers';
import { TERMS } from '../../ui/glossary';
import { Grid, Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { type CurrentForm, loadCurrentForm } from '../../use-cases/load/trainingLoad';
import { LOAD_SERIES } from './loadSeries';
import { formatStatusReason, STATUS_BADGES } from './statusText';
import { UsualHoursSheet } from './UsualHoursSheet';

const SPARKLINE_DAY_COUNT = 28;

function FormFigures({
  form,
  hasSparklines,
}: {
  readonly form: CurrentForm;
  readonly hasSparklines?: boolean;
}): ReactNode {
  const colors = useColors();
  return (
    <Grid columnCount={3} gap="xs">
      {LOAD_SERIES.map(({ key, name, color }) => (
        <Stack key={key} gap="xs">
          <Stat
            size="large"
            label={name}
            term={TERMS[key]}
            value={(key === 'tsb' ? formatSigned : formatNumber)(form.today[key])}
          />
          {hasSparklines && (
            <Sparkline
              color={colors[color]}
              values={form.days.slice(-SPARKLINE_DAY_COUNT).map((day) => day[key])}
            />
          )}
        </Stack>
      ))}
    </Grid>
  );
}

function StatusCard({ form }: { readonly form: CurrentForm }): ReactNode {
  const { navigate } = useNavigation();
  const [isEnteringHours, setIsEnteringHours] = useState(false);
  return (
    <Card testID="training-status">
      <Row justify="space-between">
        <Text variant="strong">Training status</Text>
        <Badge {...STATUS_BADGES[form.status]} />
      </Row>
      <Text variant="caption">{formatStatusReason(form)}</Text>
      {form.status === 'baseline' && (
        <Row gap="sm">
          <Button
            fill
            size="small"
            variant="secondary"
            label="Import rides"
            onPress={() => navigate('ImportRides')}
          />
          <Button
            fill
            size="small"
            variant="secondary"
            label="Enter hours"
            onPress={() => setIsEnteringHours(true)}
          />
        </Row>
      )}
      {isEnteringHours && (
        <UsualHoursSheet weeklyHours={null} onClose={() => setIsEnteringHours(false)} />
      )}
    </Card>
  );
}

/** The top of Trends. */
export function FormSummary(): ReactNode {
  return (
    <QueryView query={useRiderQuery(loadCurrentForm, [])} skeletonHeight={180}>
      {(form) =>
        form && (
          <Stack>
            <FormFigures form={form} />
            <PaidGate feature="trainingStatus">
              <StatusCard form={form} />
            </PaidGate>
          </Stack>
        )
      }
    </QueryView>
  );
}

/** For Today. It renders nothing before the first ride. */
export function FormSection(): ReactNode {
  const { isUnlocked } = usePaidFeature('trainingStatus');
  return (
    <QueryView query={useRiderQuery(loadCurrentForm, [])} skeletonHeight={164}>
      {(form) =>
        form && (
          <Section
            title="Fitness and form"
            action={isUnlocked && <Badge {...STATUS_BADGES[form.status]} />}
          >
            <FormFigures form={form} hasSparklines />
          </Section>
        )
      }
    </QueryView>
  );
}
