import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { SPACE, useColors } from './theme';

export interface TableColumn<T> {
  readonly title: string;
  /** Relative width; 1 by default. */
  readonly flex?: number;
  /** Right by default, except in the first column. */
  readonly align?: 'left' | 'right';
  /** A string is set in numerals. */
  readonly renderCell: (row: T, rowIndex: number) => ReactNode;
}

interface TableProps<T> {
  /** Read by screen readers. */
  readonly label: string;
  readonly columns: readonly TableColumn<T>[];
  readonly rows: readonly T[];
}

export function Table<T>({ label, columns, rows }: TableProps<T>): ReactNode {
  const colors = useColors();

  function renderRow(
    key: number,
    role: 'columnheader' | 'cell',
    renderContent: (column: TableColumn<T>) => ReactNode,
  ): ReactNode {
    return (
      <Row
        key={key}
        role="row"
        gap="sm"
        style={{
          paddingVertical: SPACE.sm - 2,
          borderBottomWidth: 1,
          borderColor: colors.hairline,
        }}
      >
        {columns.map((column, columnIndex) => {
          const align = column.align ?? (columnIndex === 0 ? 'left' : 'right');
          const content = renderContent(column);
          return (
            <View
              key={columnIndex}
              role={role}
              style={{
                flex: column.flex ?? 1,
                alignItems: align === 'left' ? 'stretch' : 'flex-end',
              }}
            >
              {typeof content === 'string' ? (
                <Text
                  variant={role === 'cell' ? 'numeralSmall' : 'label'}
                  color={role === 'cell' ? 'text' : 'muted'}
                  align={align}
                >
                  {content}
                </Text>
              ) : (
                content
              )}
            </View>
          );
        })}
      </Row>
    );
  }

  return (
    <View role="table" aria-label={label}>
      {renderRow(-1, 'columnheader', ({ title }) => title)}
      {rows.map((row, rowIndex) =>
        renderRow(rowIndex, 'cell', ({ renderCell }) => renderCell(row, rowIndex)),
      )}
    </View>
  );
}
