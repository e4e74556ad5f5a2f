import {
  getExportRestriction,
  RIDE_EXPORT_FORMATS,
  type RideExportFormat,
} from '@cycling/formats/rides/exportFormats';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useRiderQuery } from '../../context/useRiderQuery';
import { ErrorBanner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { exportRide } from '../../use-cases/rides/exportRide';
import { loadRideStreams } from '../../use-cases/rides/rideDetail';

const FORMAT_DESCRIPTIONS: Record<RideExportFormat, string> = {
  gpx: 'The route with its sensor data, for maps and route planners.',
  tcx: 'Laps and sensor data, for most training apps.',
  fit: 'Everything in a small file, as a bike computer saves it.',
  csv: 'One row a second, for spreadsheets.',
};

function ExportSheet({
  rideId,
  onClose,
}: {
  readonly rideId: string;
  readonly onClose: () => void;
}): ReactNode {
  const session = useSession();
  const sharing = useMutation({
    mutationFn: (format: RideExportFormat) => exportRide(session, rideId, format),
    onSuccess: (isShared) => isShared && onClose(),
  });
  return (
    <Sheet title="Export ride" onClose={onClose}>
      <QueryView query={useRiderQuery(loadRideStreams, [rideId])} skeletonHeight={256}>
        {(streams) =>
          RIDE_EXPORT_FORMATS.map((format) => {
            const restriction = streams && getExportRestriction(format, streams);
            return (
              <Row key={format}>
                <Stack style={{ minWidth: 96 }}>
                  <Button
                    variant="secondary"
                    label={format.toUpperCase()}
                    isDisabled={restriction !== null || sharing.isPending}
                    isBusy={sharing.isPending && sharing.variables === format}
                    onPress={() => sharing.mutate(format)}
                  />
                </Stack>
                <Text variant="caption" color="muted">
                  {restriction ?? FORMAT_DESCRIPTIONS[format]}
                </Text>
              </Row>
            );
          })
        }
      </QueryView>
      <ErrorBanner error={sharing.error} />
    </Sheet>
  );
}

export function ExportRideButton({ rideId }: { readonly rideId: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label="Export ride" onPress={() => setIsOpen(true)} />
      {isOpen && <ExportSheet rideId={rideId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
