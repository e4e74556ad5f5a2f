import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { type ListedTemplate, loadTemplates } from '../../use-cases/strength/templates';

export function TemplateRows({
  onSelect,
}: {
  readonly onSelect: (template: ListedTemplate) => void;
}): ReactNode {
  return (
    <QueryView query={useRiderQuery(loadTemplates, [])} skeletonHeight={300}>
      {(templates) => (
        <Stack gap="none">
          {templates.map((template) => (
            <ListRow
              key={template.id}
              title={template.name}
              subtitle={template.items
                .map(({ exercise }) => exercise.name.split(' (')[0])
                .join(' · ')}
              onPress={() => onSelect(template)}
            />
          ))}
        </Stack>
      )}
    </QueryView>
  );
}
