import { createSampleCollections } from '../../dev/fixtures/sampleCollections';
import { clickButtons, clickControl, pickDate } from '../pageActions';
import { LONGEST_TEXT, NO_RECORDS, SIX_WEEKS } from './records';
import { SCENARIO_DATE, type Scenario } from './scenario';

const BASELINE_ONLY = { ...NO_RECORDS, baseline: SIX_WEEKS.baseline };
const ONE_YEAR = createSampleCollections(SCENARIO_DATE, 365);

function selectCustomStart(date: string): NonNullable<Scenario['interact']> {
  return async (page) => {
    await clickControl(page, 'radio', 'Custom');
    await pickDate(page, /^First day/, date);
  };
}

export const MONITOR_SCENARIOS: Scenario[] = [
  { name: 'baseline-new', url: '/monitor', collections: NO_RECORDS },
  {
    name: 'baseline-error',
    url: '/monitor',
    collections: NO_RECORDS,
    interact: async (page) => {
      await clickControl(page, 'radio', /^Fatigue, 1/);
      await clickButtons(page, 'Save baseline');
    },
  },
  { name: 'baseline-edit', url: '/monitor/baseline', collections: SIX_WEEKS },
  { name: 'monitor', url: '/monitor', collections: SIX_WEEKS },
  { name: 'monitor-no-entries', url: '/monitor', collections: BASELINE_ONLY },
  {
    name: 'monitor-longest',
    url: '/monitor',
    collections: { ...LONGEST_TEXT, drafts: [{ key: 'monitorEntry/2027-03-07', values: {} }] },
  },
  {
    name: 'entry',
    url: '/monitor/entry',
    collections: SIX_WEEKS,
    interact: async (page) => {
      await clickControl(page, 'radio', /^Nausea, 0/);
      await clickControl(page, 'radio', /^Fatigue, 1/);
    },
  },
  {
    name: 'entry-copied',
    url: '/monitor/entry',
    collections: SIX_WEEKS,
    interact: (page) => clickButtons(page, /^Same as last/),
  },
  {
    name: 'entry-error',
    url: '/monitor/entry',
    collections: BASELINE_ONLY,
    interact: (page) => clickButtons(page, 'Save entry'),
  },
  {
    name: 'entry-date-picker',
    url: '/monitor/entry',
    collections: SIX_WEEKS,
    interact: (page) => clickButtons(page, 'Choose a day'),
  },
  { name: 'compare', url: '/monitor/compare', collections: SIX_WEEKS },
  { name: 'compare-no-entries', url: '/monitor/compare', collections: BASELINE_ONLY },
  {
    name: 'compare-cycles',
    url: '/monitor/compare',
    collections: SIX_WEEKS,
    interact: async (page) => {
      await clickControl(page, 'radio', 'Custom');
      await page.getByRole('radio', { name: 'Previous cycle' }).first().click();
      await clickControl(page, 'radio', 'Since last treatment');
    },
  },
  {
    name: 'compare-year',
    url: '/monitor/compare',
    collections: ONE_YEAR,
    interact: async (page) => {
      await clickControl(page, 'radio', 'Custom');
      await selectCustomStart('2026-03-10')(page);
    },
  },
  { name: 'summary', url: '/monitor/summary', collections: SIX_WEEKS },
  {
    name: 'summary-cycle',
    url: '/monitor/summary',
    collections: SIX_WEEKS,
    interact: (page) => clickControl(page, 'radio', 'Previous cycle'),
  },
  {
    name: 'summary-half-year',
    url: '/monitor/summary',
    collections: ONE_YEAR,
    interact: selectCustomStart('2026-09-11'),
  },
  { name: 'summary-longest', url: '/monitor/summary', collections: LONGEST_TEXT },
  {
    name: 'summary-reversed-range',
    url: '/monitor/summary',
    collections: SIX_WEEKS,
    interact: async (page) => {
      await clickControl(page, 'radio', 'Custom');
      await pickDate(page, /^Last day/, '2027-01-01');
    },
  },
  {
    name: 'summary-share-failed',
    url: '/monitor/summary',
    collections: BASELINE_ONLY,
    initScript: () => {
      URL.createObjectURL = () => {
        throw new Error('Injected createObjectURL failure');
      };
    },
    interact: (page) => clickButtons(page, 'Share PDF'),
  },
  { name: 'treatment-days', url: '/monitor/treatment-days', collections: SIX_WEEKS },
  { name: 'treatment-days-empty', url: '/monitor/treatment-days', collections: BASELINE_ONLY },
  {
    name: 'question-error',
    url: '/monitor/question',
    collections: SIX_WEEKS,
    interact: (page) => clickButtons(page, 'Save question'),
  },
  { name: 'question-longest', url: '/monitor/question?id=long', collections: LONGEST_TEXT },
];
