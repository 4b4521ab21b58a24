import { dismissSheet, openTab, pressButton, runDevAction, selectChoice } from '../e2e/support/app';
import type { Scenario } from './scenario';

export const NOTEBOOK_SCENARIOS: Scenario[] = [
  {
    name: 'empty',
    async run(page, reportState) {
      await reportState('mistakes', /No mistakes yet/);
      await openTab(page, 'Review');
      await reportState('review', /Nothing due/);
      await openTab(page, 'Insights');
      await reportState('insights-locked', 'Unlock Insights');
      await runDevAction(page, 'Subscribe');
      await reportState('insights', 'No patterns yet');
      await openTab(page, 'Settings');
      await pressButton(page, 'Export');
      await reportState('export', /nothing to export/);
      await pressButton(page, 'Back');
      await pressButton(page, 'Subjects & tags');
      await selectChoice(page, 'Tags');
      await reportState('tags', /No tags yet/);
    },
  },
  {
    name: 'notebook',
    async run(page, reportState) {
      await runDevAction(page, 'Load sample notebook');
      await reportState('list', '40 mistakes');
      await pressButton(page, 'Filters');
      await reportState('filter-sheet', 'Status');
      await dismissSheet(page);
      await pressButton(page, 'Newest');
      await reportState('sort-sheet', 'Sort by');
      await dismissSheet(page);
      await page.getByRole('searchbox').fill('zzzz');
      await reportState('no-matches', 'No matches');
      await page.getByRole('searchbox').fill('by factoring');
      await pressButton(page, /^Solve 2x.*by factoring/);
      await reportState('detail', 'Analyze again');
      await page.getByText('Added', { exact: true }).scrollIntoViewIfNeeded();
      await reportState('detail-history', 'Review history');
      await pressButton(page, 'Photo of the problem');
      await reportState('photo', /double-tap to zoom/);
      await pressButton(page, 'Close');
      await pressButton(page, 'Delete');
      await pressButton(page, 'Clear search');
      await reportState('undo-toast', 'Undo');
      await pressButton(page, 'Subjects & tags');
      await reportState('subjects', 'Biology');
      await pressButton(page, /^Physics/);
      await reportState('subject-sheet', 'Edit subject');
      await pressButton(page, 'Delete subject');
      await reportState('delete-subject-sheet', 'Move and delete');
    },
  },
  {
    name: 'long-text',
    async run(page, reportState) {
      await runDevAction(page, 'Subscribe');
      await runDevAction(page, 'Load long text');
      await reportState('list', '2 mistakes');
      await pressButton(page, /^已知二次函数/);
      await reportState('detail-cjk', 'Analyze again');
      await pressButton(page, 'Back');
      await pressButton(page, /^A uniform ladder/);
      await reportState('detail', 'Analyze again');
      await pressButton(page, 'Edit');
      await reportState('editor', 'Preview');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');
      await openTab(page, 'Review');
      await reportState('review', 'Start review');
      await pressButton(page, 'Start review');
      await pressButton(page, 'Show answer');
      await reportState('answer', 'My answer');
      await pressButton(page, 'Close');
      await openTab(page, 'Insights');
      await reportState('insights', 'torque');
      await pressButton(page, /^Knowledge graph/);
      await reportState('graph', page.getByLabel('Fit to screen'));
    },
  },
  {
    name: 'database',
    expectedWarnings: /set to failing|Failed query|DatabaseOpenError/,
    async run(page, reportState) {
      await runDevAction(page, 'Queries wait');
      await openTab(page, 'Review');
      await reportState('loading', page.getByRole('progressbar', { name: 'Loading' }));
      await runDevAction(page, 'Queries fail');
      await reportState('error', 'This didn’t load');
      await page.reload();
      await reportState('recovery', 'Your notebook didn’t open');
    },
  },
];
