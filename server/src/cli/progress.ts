import type { Progress } from '#platform/backup/layout';

const { stderr } = process;
const PRINT_EVERY_MS = stderr.isTTY ? 200 : 5000;

/** A terminal gets one line for each stage, kept up to date. A log gets a line now and then. */
export const printProgress: Progress = (stage, total) => {
  let done = 0;
  let printedAt = performance.now();

  return (more) => {
    done += more;
    if (done < total && performance.now() < printedAt + PRINT_EVERY_MS) return;
    printedAt = performance.now();
    const line = `${stage}: ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`;
    stderr.write(stderr.isTTY && done < total ? `${line}\r` : `${line}\n`);
  };
};
