import type { ReactElement, ReactNode } from "react";

interface TableProps {
  label: string;
  columns: string[];
  children: ReactNode;
}

export function Table({ label, columns, children }: TableProps): ReactElement {
  return (
    <div className="table">
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map((column) => (
              <th key={column}>{column}</th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}
