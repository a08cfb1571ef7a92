/** Each role walks through every screen that it can open, on the demo's data. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { can } from '#core/access.js';
import { fixedReader } from '../server/recognition/index.js';
import { loaded, startDemo } from './steps/demo.js';
import { YARD } from './steps/verification.js';
import { assertAccessible, button, DESKTOP, PHONE } from './support/index.js';

const TABS = ['pricing', 'discounts', 'vas', 'exchange', 'verification', 'observations', 'timeline'];

/** By what a role may do. `:id` is the first record that the list gives for `of`, and `press` opens a sheet. */
const SCREENS = {
  read: [
    ...['', 'account', 'dsrs', 'dsrs/days', 'observations', 'bookings', 'gate-passes', 'violations'],
    ...['draft', 'pending_review', 'approved', 'rejected'].map((status) => ({
      path: 'dsrs/:id',
      of: `status=${status}`,
    })),
    ...['open', 'resolved'].map((status) => ({ path: 'observations/:id', of: `status=${status}` })),
    ...TABS.map((tab) => ({ path: `bookings/:id/${tab}`, of: 'status=gated_out' })),
    ...['matched', 'unmatched'].map((status) => ({ path: 'gate-passes/:id', of: `matchStatus=${status}` })),
    { path: 'violations/:id', of: 'status=under_review' },
  ],
  record: [
    ...['dsrs/capture', 'bookings/new', 'observations/new', 'gate-passes/new', 'violations/new', 'outbox'],
    ...['correct', 'delivery', 'payment'].map((form) => ({
      path: `bookings/:id/${form}`,
      of: 'status=booked',
    })),
    { path: 'bookings/:id', of: 'status=booked', press: 'More' },
    { path: 'verification/:id', of: 'status=booked' },
  ],
  report: ['observations/summary', 'discounts', 'discounts/bookings'],
  manage: [
    ...['reading-accuracy', 'dsr-wordings', 'thresholds', 'users', 'users/new', 'users/:id'],
    ...['schemes/import', 'schemes/next-month', 'prices/import'],
    ...['schemes', 'approvers', 'prices'].flatMap((path) => [
      path,
      `${path}/new`,
      { path, press: /In force/ },
    ]),
    { path: 'outlets', press: /Baner/ },
  ],
};
const LISTS = { 'gate-passes': 'gatepasses', verification: 'bookings' };
const VIEWPORTS = { pc: PHONE, tl: DESKTOP, admin: PHONE };

const RAW_CODE =
  /\b[a-z]+(_[a-z]+)+\b|\b[a-z]+([A-Z][a-z]+)+\b|\b[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\d|\b(undefined|null|NaN|true|false)\b|\[object|Invalid date/g;

/** Shown exactly as it is stored, with its step's code inside. */
const COMPLIANCE_LABEL = /VERIFIED-\S+/g;

const asScreen = (screen) => (typeof screen === 'string' ? { path: screen } : screen);

async function addressOf(user, { path, of = '' }) {
  if (!path.includes(':id')) return `./${path}`;
  const [area] = path.split('/');
  const { items } = await user.get(`/${LISTS[area] ?? area}?${of}`);
  return path.replace(':id', items.find(({ id }) => id !== user.id).id);
}

/** Runs in the page. Texts that cross the screen's edge, unless they lie in something that scrolls sideways. */
function textsPastTheEdge() {
  const scrolls = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrolls(node.parentElement));
  return [...document.querySelectorAll('[dir], input, textarea')]
    .filter((node) => !node.closest('[aria-hidden=true]') && !scrolls(node.parentElement))
    .filter((node) => {
      const { left, right } = node.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .map((node) => node.textContent || node.ariaLabel);
}

const visits = [];
let demo;

async function walkAs(role) {
  const user = demo[role];
  const page = await demo.open(user, {
    viewport: VIEWPORTS[role],
    geolocation: YARD,
    reducedMotion: 'reduce',
  });
  const screens = Object.entries(SCREENS).flatMap(([action, list]) => (can(user, action) ? list : []));
  for (const screen of screens.map(asScreen)) {
    await page.goto(await addressOf(user, screen));
    await loaded(page);
    if (screen.press) {
      await button(page, screen.press).first().click();
      await page.getByRole('dialog').waitFor();
    }
    visits.push({
      where: `${role} at /${screen.path} ${screen.of ?? ''}`,
      stayed: new URL(page.url()).pathname.startsWith(
        `/app/${screen.path.split('/:id')[0]}`.replace(/\/$/, ''),
      ),
      words: await page.locator('body').innerText(),
      controls: await page
        .getByRole('button')
        .evaluateAll((all) => all.map((each) => each.ariaLabel ?? each.innerText)),
      overflowing: await page.evaluate(textsPastTheEdge),
      inaccessible: await assertAccessible(page).then(
        () => [],
        ({ actual, message }) => actual ?? [message],
      ),
    });
  }
  await page.close();
}

function assertNone(faultsOf) {
  const faults = visits.flatMap((visit) =>
    (faultsOf(visit) || []).map((fault) => `${visit.where}: ${fault}`),
  );
  assert.deepEqual(faults, []);
}

before(async () => {
  demo = await startDemo({ reader: fixedReader, days: 20 });
  await Promise.all(Object.keys(VIEWPORTS).map(walkAs));
});
after(() => demo.close());

test('the walk takes in every path that an area declares, and each one opens', () => {
  const folder = new URL('../app/src/screens/', import.meta.url);
  const sources = readdirSync(folder).map((area) =>
    readFileSync(new URL(`${area}/routes.js`, folder), 'utf8'),
  );
  const declared = [...sources.join('').matchAll(/path: '(.*?)'(?!.*signedOut)/g)].map(([, path]) => path);
  const walked = Object.values(SCREENS).flatMap((list) => list.map((screen) => asScreen(screen).path));
  assert.deepEqual(
    declared.filter((path) => !walked.includes(path)),
    [],
  );
  assertNone(({ stayed }) => !stayed && ['went to another page']);
  assertNone(({ words }) => words.match(/Not found|Not open to your role|could not be loaded/g));
});

test('acceptance 12: no screen of any role offers to delete a record', () => {
  assertNone(({ controls }) => controls.filter((name) => /\b(delete|remove|erase|trash)\b/i.test(name)));
});

test('no raw code or id is shown or spoken', () => {
  assertNone(({ words, controls }) =>
    [words, ...controls].join('\n').replace(COMPLIANCE_LABEL, '').match(RAW_CODE),
  );
});

test('nothing runs off the side of the screen', () => assertNone(({ overflowing }) => overflowing));

test('every screen passes the accessibility check', () => assertNone(({ inaccessible }) => inaccessible));
