import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { loadLatestRide } from '../../use-cases/rides/history';
import { RideEntryPoints } from './RideEntryPoints';
import { RideRow } from './RideRow';

/** Before the first ride, it offers to bring earlier ones. */
export function LastRideSection(): ReactNode {
  return (
    <QueryView query={useRiderQuery(loadLatestRide, [])}>
      {(ride) =>
        ride ? (
          <Section title="Last ride">
            <RideRow ride={ride} />
          </Section>
        ) : (
          <Section title="Already riding?" gap="sm">
            <Text color="muted">
              Bring your rides from Strava or a bike computer, and see your fitness and form
              straight away.
            </Text>
            <RideEntryPoints layout="buttons" />
          </Section>
        )
      }
    </QueryView>
  );
}
