import { inquirySchema, type Inquiry } from '@bht/domain/support';
import { sql } from 'kysely';
import type { Database } from '../../database/schema';
import { ApiError } from '../../http/api-error';

const MAX_LISTED_INQUIRIES = 500;

const staffFieldsSchema = inquirySchema.omit({ readReplyAt: true });

export interface StaffInquiry extends Omit<Inquiry, 'id' | 'readReplyAt'> {
  /** `<accountId>/<id>`, the inquiry's path under /staff/inquiries. */
  reference: string;
  email: string | null;
  reply: string | null;
}

type InquiryFilter = { status: 'open' | 'answered' } | { accountId: string; id: string };

/** Open inquiries oldest first, answered ones newest first. */
export async function selectInquiries(
  db: Database,
  filter: InquiryFilter,
): Promise<StaffInquiry[]> {
  let query = db
    .selectFrom('records')
    .innerJoin('accounts', 'accounts.id', 'records.account_id')
    .leftJoin('inquiry_replies', (join) =>
      join
        .onRef('inquiry_replies.account_id', '=', 'accounts.id')
        .onRef('inquiry_id', '=', 'records.id'),
    )
    .select(['records.account_id', 'records.id', 'data', 'email', 'reply'])
    // The literal lets a prepared statement use the partial index.
    .where('kind', '=', sql.lit('inquiry'))
    .where('data', 'is not', null)
    .limit(MAX_LISTED_INQUIRIES);
  if ('id' in filter) {
    query = query.where('accounts.id', '=', filter.accountId).where('records.id', '=', filter.id);
  } else if (filter.status === 'open') {
    query = query.where('reply', 'is', null).orderBy('day').orderBy('records.id');
  } else {
    query = query.where('reply', 'is not', null).orderBy('replied_at_ms', 'desc');
  }
  return (await query.execute()).map(({ account_id, id, data, email, reply }) => ({
    reference: `${account_id}/${id}`,
    email,
    ...staffFieldsSchema.parse(data),
    reply,
  }));
}

export async function selectInquiry(
  db: Database,
  key: { accountId: string; id: string },
): Promise<StaffInquiry> {
  const [inquiry] = await selectInquiries(db, key);
  if (!inquiry) throw new ApiError(404, 'not_found', 'reference: No such inquiry');
  return inquiry;
}
