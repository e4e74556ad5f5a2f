import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { ProBadge, usePaidFeature } from '../../context/paidFeature';
import { useSession } from '../../context/runtimeContext';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { type ListedTemplate, removeTemplate } from '../../use-cases/strength/templates';
import { formatTarget } from './labels';
import { RemovalRow } from './RemovalRow';
import { TemplateRows } from './TemplateRows';
import { useStartWorkout } from './useStartWorkout';

export function TemplateSection(): ReactNode {
  const session = useSession();
  const { navigate } = useNavigation();
  const { isUnlocked, showUpgradeSheet } = usePaidFeature('gymBuilder');
  const startWorkout = useStartWorkout();
  const [template, setTemplate] = useState<ListedTemplate | null>(null);
  const closeSheet = (): void => setTemplate(null);
  const badge = !isUnlocked && <ProBadge />;

  function openBuilder(templateId?: string): void {
    closeSheet();
    // iOS cannot present the upgrade sheet while another closes; the builder shows its own lock.
    if (isUnlocked || templateId) navigate('GymBuilder', templateId ? { templateId } : undefined);
    else showUpgradeSheet();
  }

  return (
    <Section title="Templates" gap="none">
      <TemplateRows onSelect={setTemplate} />
      <ListRow icon={Plus} title="Build a gym workout" trailing={badge} onPress={openBuilder} />
      {template && (
        <Sheet
          title={template.name}
          onClose={closeSheet}
          footer={
            <Button
              label="Start workout"
              onPress={() => {
                closeSheet();
                startWorkout(template);
              }}
            />
          }
        >
          <Stack gap="none">
            {template.items.map(({ exercise, target }) => (
              <ListRow
                key={exercise.key}
                title={exercise.name}
                subtitle={formatTarget(exercise.kind, target)}
              />
            ))}
            <ListRow
              icon={Pencil}
              title={template.isBuiltIn ? 'Edit a copy' : 'Edit template'}
              trailing={badge}
              onPress={() => openBuilder(template.id)}
            />
            {!template.isBuiltIn && (
              <RemovalRow
                label="Delete template"
                warning="The workouts that you logged with it are kept."
                onRemove={() => removeTemplate(session, template.id).then(closeSheet)}
              />
            )}
          </Stack>
        </Sheet>
      )}
    </Section>
  );
}
