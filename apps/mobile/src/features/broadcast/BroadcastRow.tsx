import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { ListRow } from '../../ui/ListRow';
import { describeConnection } from './broadcastText';

export function BroadcastRow(): ReactNode {
  const { navigate } = useNavigation();
  const state = useObservable(useSession().hrBroadcast.state);
  return (
    <ListRow
      icon={Radio}
      title="Broadcast HR"
      subtitle={state.isOn ? describeConnection(state) : 'To a training app, bike or gym machine'}
      onPress={() => navigate('Broadcast')}
    />
  );
}
