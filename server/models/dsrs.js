import { inOutletsOf, table } from './table.js';

const NOTED_RECORDS = ['recordsAtSubmission', 'recordsAtApproval'];

export const dsrs = table('dsrs', {
  entity: 'dsr',
  noun: 'DSR',
  json: ['extracted', 'confirmed', 'reading', 'readingOutcomes', ...NOTED_RECORDS],
  unlogged: ['photoHash', 'readingOutcomes', ...NOTED_RECORDS],
});

export const dsrReadings = table('dsrReadings', { noun: 'reading', json: ['answer'] });

export const dsrWordings = table('dsrWordings', { entity: 'dsr_wording', noun: 'wording' });

function between(query, { from, to }) {
  const started = from ? query.where('dsrs.reportDate', '>=', from) : query;
  return to ? started.where('dsrs.reportDate', '<=', to) : started;
}

const laterVersions = (eb) =>
  eb
    .selectFrom('dsrs as later')
    .select('later.id')
    .whereRef('later.outletId', '=', 'dsrs.outletId')
    .whereRef('later.reportDate', '=', 'dsrs.reportDate')
    .whereRef('later.seq', '>', 'dsrs.seq');

/** DSRs with their current reading, the names that go with them, and what took a rejected one's place. */
const described = (query) =>
  query
    .innerJoin('outlets', 'outlets.id', 'dsrs.outletId')
    .leftJoin('dsrReadings', 'dsrReadings.id', 'dsrs.readingId')
    .leftJoin('users as submitter', 'submitter.id', 'dsrs.submittedBy')
    .leftJoin('users as reviewer', 'reviewer.id', 'dsrs.reviewedBy')
    .select([
      'outlets.name as outletName',
      'dsrReadings.answer as reading',
      'submitter.name as submittedByName',
      'reviewer.name as reviewedByName',
    ])
    .select((eb) => laterVersions(eb).orderBy('later.seq', 'desc').limit(1).as('replacedById'));

/** What the outlet still has to act on: drafts, and rejected DSRs that nothing has replaced. */
const onlyUnfinished = (query) =>
  query.where('dsrs.status', 'in', ['draft', 'rejected']).where((eb) => eb.not(eb.exists(laterVersions(eb))));

export const findDsr = (context, id) => dsrs.first(described(dsrs.visible(context, { id })));

export const findDsrs = (context, filters) =>
  dsrs.all(described(dsrs.visible(context, filters)).orderBy('dsrs.seq', 'desc'));

export const dsrPage = (context, { from, to, unfinished, after, limit, direction, ...filters }) =>
  dsrs.page(between(dsrs.visible(context, filters), { from, to }).$if(unfinished, onlyUnfinished), {
    after,
    limit,
    direction,
    by: ['reportDate'],
    whole: described(dsrs.unscoped(context)),
  });

export const liveDsr = (context, { outletId, reportDate }) =>
  dsrs.first(dsrs.visible(context, { outletId, reportDate }).where('status', '<>', 'rejected'));

const inPeriod = ({ db, user }, period) =>
  between(inOutletsOf(user, db.selectFrom('dsrs'), 'dsrs.outletId'), period);

/** The status of each DSR of a period, in order of arrival. */
export const dsrStatuses = (context, period) =>
  inPeriod(context, period).select(['id', 'outletId', 'reportDate', 'status']).orderBy('seq').execute();

/** How many `sheets` each outlet submitted in a period, for each set of reading outcomes. */
export const outcomeCounts = (context, period) =>
  dsrs.all(
    inPeriod(context, period)
      .select(({ fn }) => ['outletId', 'readingOutcomes', fn.countAll().as('sheets')])
      .where('readingOutcomes', 'is not', null)
      .groupBy(['outletId', 'readingOutcomes']),
  );

export const readingsOf = (context, dsrId) =>
  dsrReadings.all(dsrReadings.visible(context, { dsrId }).orderBy('seq', 'desc'));

export const wordingsInUse = (context, outletId) =>
  dsrWordings.all(dsrWordings.visible(context, { outletId, endedAt: null }).orderBy('seq'));
