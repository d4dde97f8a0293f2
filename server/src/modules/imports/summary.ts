const MAX_EXAMPLE_COUNT = 20;

interface Rejection {
  count: number;
  examples: string[];
}

const formatCount = (count: number) => count.toLocaleString('en');

/** Rows that were not imported, grouped by the reason. */
class RejectedRows {
  count = 0;
  readonly reasons = new Map<string, Rejection>();

  /** `example` identifies the row for the operator, such as "row 12: OSP Ocice". */
  add(reason: string, example?: string, count = 1) {
    const rejection = this.reasons.get(reason) ?? { count: 0, examples: [] };
    this.reasons.set(reason, rejection);
    this.count += count;
    rejection.count += count;
    if (example && rejection.examples.length < MAX_EXAMPLE_COUNT) rejection.examples.push(example);
  }

  format(outcome: string) {
    return [...this.reasons].flatMap(([reason, { count, examples }]) => [
      `  ${formatCount(count)} ${outcome}: ${reason}`,
      ...examples.map((example) => `    ${example}`),
    ]);
  }
}

/** The outcome of an import for one kind of row. */
export class RowCounts {
  added = 0;
  updated = 0;
  unchanged = 0;
  removed = 0;
  readonly skipped = new RejectedRows();
  readonly unmatched = new RejectedRows();

  format(subject: string) {
    const { added, updated, unchanged, removed, skipped, unmatched } = this;
    const counts = { added, updated, unchanged, removed };
    const totals = Object.entries({ ...counts, skipped: skipped.count, unmatched: unmatched.count })
      .filter(([, count]) => count > 0)
      .map(([outcome, count]) => `${formatCount(count)} ${outcome}`);
    return [
      `${subject}: ${totals.join(', ') || 'none'}`,
      ...skipped.format('skipped'),
      ...unmatched.format('unmatched'),
    ];
  }
}

export class ImportSummary {
  private readonly subjects = new Map<string, RowCounts>();

  /** `subject` is a plural noun, such as "brigades". */
  getCounts(subject: string) {
    const counts = this.subjects.get(subject) ?? new RowCounts();
    this.subjects.set(subject, counts);
    return counts;
  }

  format() {
    return [...this.subjects].flatMap(([subject, counts]) => counts.format(subject)).join('\n');
  }
}
