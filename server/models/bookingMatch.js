import { sql } from 'kysely';

export const bookingsMatching = ({ db }, q) =>
  db
    .selectFrom('bookings')
    .select('id')
    .where(
      sql`replace(lower("bookingNo" || ' ' || "customerName"), ${q.toLowerCase()}, '')`,
      '<>',
      sql`lower("bookingNo" || ' ' || "customerName")`,
    );
