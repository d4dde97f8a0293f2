import type { ReactNode } from 'react';

import styles from './Table.module.css';

export interface Column<Row> {
  key: string;
  title: string;
  renderCell(row: Row): ReactNode;
  footer?: ReactNode;
  /** A narrow, centred column for a date or a count. */
  isCompact?: boolean;
}

interface TableProps<Row> {
  label: string;
  /** The first column names the row, and is the button that opens it. */
  columns: Column<Row>[];
  rows: Row[];
  getRowKey(row: Row): string;
  isRowSelected?(row: Row): boolean;
  onRowPress(row: Row): void;
}

export function Table<Row>({
  label,
  columns,
  rows,
  getRowKey,
  isRowSelected,
  onRowPress,
}: TableProps<Row>) {
  const [nameColumn, ...valueColumns] = columns;
  const getClassName = ({ isCompact }: Column<Row>) => (isCompact ? styles.compact : undefined);

  return (
    <table className={styles.table} aria-label={label}>
      <thead>
        <tr>
          {columns.map((column) => (
            <th key={column.key} scope="col" className={getClassName(column)}>
              {column.title}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr
            key={getRowKey(row)}
            aria-current={isRowSelected?.(row)}
            onClick={() => onRowPress(row)}
          >
            <th scope="row">
              {/* Its click reaches the row's handler. */}
              <button type="button">{nameColumn?.renderCell(row)}</button>
            </th>
            {valueColumns.map((column) => (
              <td key={column.key} className={getClassName(column)}>
                {column.renderCell(row)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
      {nameColumn?.footer && (
        <tfoot>
          <tr>
            <th scope="row">{nameColumn.footer}</th>
            {valueColumns.map((column) => (
              <td key={column.key} className={getClassName(column)}>
                {column.footer}
              </td>
            ))}
          </tr>
        </tfoot>
      )}
    </table>
  );
}

/** The area in which a table scrolls under its header. */
export function TableScroller({ children }: { children: ReactNode }) {
  return <div className={styles.scroller}>{children}</div>;
}
