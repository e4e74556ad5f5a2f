import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import type { RideSummary } from '../../storage/rides/schema';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useShowToast } from '../../ui/Toast';
import { deleteRide } from '../../use-cases/rides/editRide';

export function RideActionsSection({ ride }: { readonly ride: RideSummary }): ReactNode {
  const session = useSession();
  const showToast = useShowToast();
  const { navigate, goBack } = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const rideId = ride.id;

  async function confirmDeletion(): Promise<void> {
    await deleteRide(session, rideId);
    goBack();
    showToast({ message: 'Ride deleted.' });
  }

  return (
    <Section title="Change this ride" gap="none">
      <ListRow
        icon={Pencil}
        title="Title, type and effort"
        onPress={() => navigate('EditRide', { rideId })}
      />
      {ride.source !== 'manual' && (
        <ListRow
          icon={Scissors}
          title="Trim the start or end"
          onPress={() => navigate('TrimRide', { rideId })}
        />
      )}
      <ListRow isDestructive icon={Trash} title="Delete ride" onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <ConfirmDialog
          isDestructive
          title="Delete this ride?"
          message={`“${ride.title}” is removed from this device for good, and your fitness and best efforts are calculated without it.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Section>
  );
}
