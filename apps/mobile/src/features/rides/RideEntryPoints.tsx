import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/Button';

const ENTRY_POINTS = [
  { route: 'ImportRides', icon: FileDown, label: 'Import rides' },
  { route: 'AddRide', icon: Plus, label: 'Add a ride by hand' },
] as const;

/** The ways to get a ride without recording it, as buttons or as the icons of a header. */
export function RideEntryPoints({ layout }: { readonly layout: 'buttons' | 'icons' }): ReactNode {
  const { navigate } = useNavigation();
  return ENTRY_POINTS.map(({ route, ...labels }) => {
    const props = { ...labels, onPress: () => navigate(route) };
    return layout === 'icons' ? (
      <IconButton key={route} {...props} />
    ) : (
      <Button key={route} variant="secondary" {...props} />
    );
  });
}
