import { getTitle } from '../curriculum/catalog';
import { TRANSLATORS } from '../i18n/translate';
import { describeSlip } from '../questions/slips';
import type { Learner } from '../types/records';
import { capitalizeText } from '../wording/text';
import { formatDate } from './formatDate';
import {
  getAccuracyPercent,
  getFirstTryPercent,
  isSignificant,
  type Overview,
  type Totals,
} from './overview';

interface ReportOptions {
  learner: Learner;
  today: string;
  includesName: boolean;
}

/** A plain-text report in the learner's language. It holds no ids. */
export function createReport(
  overview: Overview,
  { learner, today, includesName }: ReportOptions,
): string {
  const { language } = learner;
  const translate = TRANSLATORS[language];
  const formatLine = (label: string, value: string) =>
    translate('common.labeled', { label, value });
  const formatTotals = (totals: Totals) =>
    translate('report.totals', {
      count: totals.attempts,
      accuracy: getAccuracyPercent(totals),
      firstTry: getFirstTryPercent(totals),
    });
  const formatSection = (heading: string, lines: string[]) =>
    lines.length === 0
      ? []
      : [[heading, ...lines.map(line => `- ${line}`)].join('\n')];
  const { strongestMode, weakestMode, focusTopic } = overview;

  const header = [
    translate('report.title'),
    [
      ...(includesName ? [learner.name] : []),
      translate(`grades.${learner.grade}`),
      formatDate(today, translate, true),
    ].join(' · '),
  ].join('\n');
  const summary = [
    formatTotals(overview.totals),
    translate('report.topicCount', { count: overview.topicCount }),
    strongestMode &&
      formatLine(
        translate('progress.strongest'),
        translate(`modes.${strongestMode.mode}`),
      ),
    weakestMode &&
      formatLine(
        translate('progress.weakest'),
        translate(`modes.${weakestMode.mode}`),
      ),
    focusTopic &&
      formatLine(
        translate('progress.focus'),
        getTitle(focusTopic.topic, language),
      ),
  ].filter(line => line !== undefined);
  const modes = overview.modes.map(totals =>
    formatLine(translate(`modes.${totals.mode}`), formatTotals(totals)),
  );
  const slips = overview.slips.map(({ slipId, count }) => {
    const { summary: slip, tip } = describeSlip(slipId);
    return `${translate('progress.slipCount', { slip: capitalizeText(slip[language]), count })}\n  ${translate('progress.tip', { tip: tip[language] })}`;
  });
  const grades = overview.grades.flatMap(({ gradeId, topics }) =>
    formatSection(
      translate(`grades.${gradeId}`),
      topics.map(practiced =>
        translate(
          isSignificant(practiced) ? 'report.topic' : 'report.earlyTopic',
          {
            title: getTitle(practiced.topic, language),
            totals: formatTotals(practiced),
            date: formatDate(practiced.lastPracticedDate, translate, true),
          },
        ),
      ),
    ),
  );

  return [
    header,
    ...formatSection(translate('report.summary'), summary),
    ...formatSection(translate('progress.areas'), modes),
    ...formatSection(translate('progress.slips'), slips),
    ...grades,
    translate('progress.accuracyNote'),
  ].join('\n\n');
}
