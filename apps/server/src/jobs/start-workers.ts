import { deleteExpiredCredentials } from '../features/auth/expired-credentials';
import { wipeAccount, wipePendingAccounts } from '../features/deletion/wipe-account';
import { deleteUnreferencedMedia } from '../features/media/unreferenced-media';
import type { ServerContext } from '../server-context';
import { CLEANUP_QUEUE, WIPE_ACCOUNT_QUEUE } from './job-queue';

const HOURLY = '17 * * * *';

// A job whose server crashed expires and is retried. After the last retry, the cleanup job takes over.
const RETRY_OPTIONS = { expireInSeconds: 120, retryLimit: 10, retryDelay: 1, retryBackoff: true };

export async function startWorkers(context: ServerContext): Promise<void> {
  const { jobQueue } = context;

  function reportAndRethrow(error: unknown): never {
    context.reportError(error);
    // pg-boss stores the thrown error, and the original's message can quote data.
    throw new Error('The job failed; the server log has its stack');
  }

  await jobQueue.start();
  await jobQueue.createQueue(WIPE_ACCOUNT_QUEUE, { name: WIPE_ACCOUNT_QUEUE, ...RETRY_OPTIONS });
  await jobQueue.work<{ accountId: string }>(WIPE_ACCOUNT_QUEUE, async (jobs) => {
    for (const { data } of jobs) await wipeAccount(context, data.accountId).catch(reportAndRethrow);
  });

  await jobQueue.createQueue(CLEANUP_QUEUE);
  await jobQueue.schedule(CLEANUP_QUEUE, HOURLY);
  await jobQueue.work(CLEANUP_QUEUE, async () => {
    await wipePendingAccounts(context).catch(reportAndRethrow);
    await deleteUnreferencedMedia(context).catch(reportAndRethrow);
    await deleteExpiredCredentials(context.db).catch(reportAndRethrow);
  });
}
