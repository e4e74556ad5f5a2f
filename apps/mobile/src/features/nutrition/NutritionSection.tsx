import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useToday } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { formatRelativeDate } from '../../ui/format/dates';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { loadNutritionApps } from '../../use-cases/recovery/nutrition';

function NutritionApps({ storeName }: { readonly storeName: string }): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  return (
    <>
      <Text color="muted">
        To link MyFitnessPal, Cronometer or another food diary, turn on {storeName} in that app's
        settings, and connect health data here. Your meals then appear beside your rides, and the
        diary receives each ride's energy.
      </Text>
      <Stack gap="none">
        <QueryView query={useRiderQuery(loadNutritionApps, [])} skeletonHeight={54}>
          {(apps) =>
            apps.length === 0 ? (
              <ListRow icon={Utensils} title="No nutrition app seen yet" />
            ) : (
              apps.map(({ name, lastDate }) => (
                <ListRow
                  key={name}
                  icon={Utensils}
                  title={name}
                  subtitle={`Last meal: ${formatRelativeDate(lastDate, today)}`}
                />
              ))
            )
          }
        </QueryView>
        <ListRow icon={HeartPulse} title="Health data" onPress={() => navigate('HealthData')} />
      </Stack>
    </>
  );
}

export function NutritionSection(): ReactNode {
  const { healthSource } = useSession().services;
  return (
    <Section title="Nutrition">
      {healthSource ? (
        <NutritionApps storeName={healthSource.name} />
      ) : (
        <Text color="muted">
          MyFitnessPal, Cronometer and other food diaries link through Apple Health or Health
          Connect, in the phone app.
        </Text>
      )}
    </Section>
  );
}
