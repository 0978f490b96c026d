import { t } from 'i18next';
import { dateText } from '@/lib/day-text';
import { dotted } from '@/lib/dotted';
import { lessonPagesText } from '@/lib/page-range';
import { printedDocument } from '@/lib/print/document';
import { markup, maths, type Html } from '@/lib/print/html';
import type { DiagnosisReport, ErrorGroup, ReportQuestion } from '@/shared/contracts/papers';
import { spacedSum } from '@/shared/spaced-sum';
import { causeText, changeOf, countText, leftOutTexts, levelText, questionsOf } from './wording';

const STYLE = `
  h3 { margin: 3mm 0 1mm; font-size: 12pt; break-after: avoid }
  .row { display: grid; grid-template-columns: 3fr 1.4fr 1.6fr 3fr; gap: 3mm; padding: 1mm 0; border-bottom: 0.5pt solid #999 }
  .missed { margin: 2mm 0; padding-left: 3mm; border-left: 2pt solid #999; break-inside: avoid }`;

const section = (title: string, parts: Html[]) => parts.length > 0 && markup`<h2>${title}</h2>${parts}`;
const paragraph = (text: string) => markup`<p>${maths(text)}</p>`;
const row = (...cells: (string | undefined)[]) =>
  markup`<div class="row">${cells.map((cell) => markup`<span>${cell}</span>`)}</div>`;

function missed({ text, answer, rightAnswer, parting, working, firstWrongLine }: ReportQuestion) {
  const wrongLine = working[firstWrongLine ?? -1];
  const answers = dotted(
    answer && t('report.yourAnswer', { answer }),
    rightAnswer && t('report.rightAnswer', { answer: rightAnswer }),
    wrongLine && `${t('report.partsHere')} → ${spacedSum(wrongLine)}`,
  );
  return markup`<div class="missed"><b>${maths(spacedSum(text))}</b>${paragraph(answers)}<small>${maths(parting ?? '')}</small></div>`;
}

const causesIn = (report: DiagnosisReport, group: ErrorGroup) =>
  group.causes.map(
    (cause) =>
      markup`<h3>${dotted(t(`report.errorTypes.${group.type}`), causeText(report, group, cause))}</h3>${questionsOf(report, cause).map(missed)}`,
  );

export function printedReport(report: DiagnosisReport, checkedAt: string): string {
  const { right, total, headline, mastery, errorGroups, abilities, remarks, lessons } = report;
  const parts = [
    paragraph(dotted(dateText(checkedAt), t('papers.score', { right, total }), headline.detail)),
    leftOutTexts(report).map(paragraph),
    section(
      t('report.points'),
      mastery.map((point) => row(point.name, countText(point), levelText(point), changeOf(point)?.text)),
    ),
    section(
      t('report.wentWrong'),
      errorGroups.flatMap((group) => causesIn(report, group)),
    ),
    section(t('report.abilities'), [
      ...abilities.map((ability) => row(ability.name, countText(ability))),
      ...remarks.map(({ text }) => paragraph(text)),
    ]),
    section(
      t('report.lessons'),
      lessons.map((lesson) => paragraph(dotted(lesson.title, lesson.bookTitle, lessonPagesText(lesson, lesson.unit)))),
    ),
  ];
  return printedDocument({
    title: t('report.title'),
    style: STYLE,
    body: markup`${parts}<p><small>${t('report.aiPrinted')}</small></p>`,
  });
}
