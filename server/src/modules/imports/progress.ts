import { Presets, SingleBar } from 'cli-progress';

export interface Progress {
  /** Ends the previous stage. `total` is in any unit, such as bytes or rows. */
  startStage(label: string, total?: number): void;
  advance(amount: number): void;
  finish(): void;
}

export const silentProgress: Progress = { startStage() {}, advance() {}, finish() {} };

/** Yields `chunks` unchanged, and advances `progress` by the length of each. */
export async function* trackBytes(chunks: AsyncIterable<Uint8Array>, progress: Progress) {
  for await (const chunk of chunks) {
    progress.advance(chunk.length);
    yield chunk;
  }
}

const LOG_INTERVAL_MS = 30_000;

/** Draws one bar for each stage. Without a terminal it writes a line every 30 seconds. */
export class TerminalProgress implements Progress {
  private bar?: SingleBar;

  startStage(label: string, total = 1) {
    this.finish();
    this.bar = new SingleBar(
      {
        format: `${label.padEnd(30)} {bar} {percentage}% {duration_formatted}`,
        barsize: 30,
        noTTYOutput: true,
        notTTYSchedule: LOG_INTERVAL_MS,
      },
      Presets.shades_classic,
    );
    this.bar.start(total, 0);
  }

  advance(amount: number) {
    this.bar?.increment(amount);
  }

  finish() {
    this.bar?.update(this.bar.getTotal());
    this.abort();
  }

  /** Leaves the bar at its current value. */
  abort() {
    this.bar?.stop();
    this.bar = undefined;
  }
}
