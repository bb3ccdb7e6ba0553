import { runTransaction, type Work } from '../engine/work';
import type { Task } from '../store/documents';
import { waitingEntries } from '../store/queries';

/** Members read only their own entry, so each one carries its place. */
export async function renumberQueue(work: Work, task: Task<'renumber_queue'>): Promise<void> {
  const changed = await runTransaction(work, async (attempt) => {
    const waiting = await attempt.watchAll(waitingEntries(task.condoId));
    for (const [index, entry] of waiting.entries()) {
      const position = index + 1;
      if (entry.position !== position) attempt.put('queueEntries', { ...entry, position });
    }
    return attempt.written('queueEntries').length > 0;
  });
  // Someone may have left while these places were being written.
  if (changed) await renumberQueue(work, task);
}
