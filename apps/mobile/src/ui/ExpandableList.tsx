import { type ReactNode, useState } from 'react';
import { Button } from './Button';
import { Row } from './layout';

const EXPANSION_STEP = 100;

interface ExpandableListProps {
  readonly initialCount: number;
  readonly children: readonly ReactNode[];
}

export function ExpandableList({ initialCount, children }: ExpandableListProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(EXPANSION_STEP, children.length - visibleCount);
  return (
    <>
      {children.slice(0, visibleCount)}
      {nextCount > 0 && (
        <Row>
          <Button
            variant="quiet"
            label={`Show ${nextCount} more`}
            onPress={() => setVisibleCount(visibleCount + nextCount)}
          />
        </Row>
      )}
    </>
  );
}
