type Cell = string | number | Date | string[] | null | undefined;

function formatCell(cell: Cell): string {
  if (cell instanceof Date) return cell.toISOString().replace(/\.\d+Z$/, 'Z');
  const text = Array.isArray(cell) ? cell.join(', ') : String(cell ?? '');
  // A phone chooses its own name, which must not control the terminal.
  return text.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, ' ') || '-';
}

/** Prints aligned columns. The keys of the rows are the headings. */
export function printTable(rows: Record<string, Cell>[]): void {
  const headings = Object.keys(rows[0] ?? {});
  if (headings.length === 0) return console.log('None');
  const lines = [headings, ...rows.map(row => headings.map(heading => formatCell(row[heading])))];
  const widths = headings.map((_, index) =>
    lines.reduce((width, line) => Math.max(width, line[index]?.length ?? 0), 0),
  );
  for (const line of lines) {
    const cells = line.map((cell, index) => cell.padEnd(widths[index] ?? 0));
    console.log(cells.join('  ').trimEnd());
  }
}
