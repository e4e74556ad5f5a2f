import { formatDose } from '@cycling/core/medication/timeline';
import { toEpochDay } from '@cycling/core/time/localDate';
import { escapeXml } from '@cycling/formats/xml/escapeXml';
import type { ChartSpec } from '../../ui/chart/chartSpec';
import { createXScale, createYScale } from '../../ui/chart/scales';
import type { UnitFormatter } from '../../ui/format/units';
import type { Report } from '../../use-cases/medication/report';
import { createReportContent, REPORT_COLUMNS, REPORT_NOTE, type ReportCell } from './reportContent';

const STYLE = `
@page { margin: 12mm; }
body { margin: 0; font: 8.5pt/1.25 Helvetica, Arial, sans-serif; color: #121212; }
h1 { margin: 0 0 6pt; padding-bottom: 4pt; border-bottom: 4pt solid #ffd60a; font-size: 18pt; }
p { margin: 0 0 6pt; font-size: 10pt; }
svg { display: block; width: 100%; }
table { width: 100%; margin: 6pt 0; border-collapse: collapse; table-layout: fixed; }
th { border-bottom: 1.5pt solid; text-align: left; }
th, td { padding: 3pt 6pt 3pt 0; vertical-align: top; overflow-wrap: anywhere; }
th:nth-child(1) { width: 23%; }
th:nth-child(2) { width: 13%; }
th:nth-child(4) { width: 11%; }
th:nth-child(5) { width: 9%; }
th:nth-child(6) { width: 7%; }
td { border-bottom: 0.5pt solid #bbb; }
td b { display: block; }
footer { color: #555; font-size: 7.5pt; }`;

const PLOT = { left: 34, right: 696, top: 18, bottom: 130 };
const MIN_LABEL_WIDTH = 44;
const MAX_FULL_SIZE_ROW_COUNT = 6;

function renderWeightChart({ trend, steps, today }: Report, weight: UnitFormatter): string {
  if (trend.length < 2) return '';
  const points = trend.map(({ epochDay, trendKg }) => [epochDay, weight.fromSi(trendKg)] as const);
  const spec: ChartSpec = {
    xAxis: { kind: 'date', min: toEpochDay(steps[0]!.fromDate), max: toEpochDay(today) + 1 },
    yAxis: { unit: weight.unit },
    series: [{ name: 'Weight trend', type: 'line', color: '#121212', points }],
  };
  const xScale = createXScale(spec);
  const yScale = createYScale(spec, false);
  const { left, right, top, bottom } = PLOT;
  const getX = (day: number): number =>
    left + ((right - left) * (day - xScale.min)) / (xScale.max - xScale.min);
  const getY = (value: number): number =>
    bottom - ((bottom - top) * (value - yScale.min)) / (yScale.max - yScale.min);
  const bands = steps.map(({ fromDate, toDate, doseMg }, index) => {
    const x = getX(toEpochDay(fromDate));
    const width = getX(toEpochDay(toDate) + 1) - x;
    return `<rect x="${x}" y="${top}" width="${width}" height="${bottom - top}" opacity="${index % 2 ? 0.1 : 0.04}"/><text x="${x + 2}" y="${top - 5}">${width < MIN_LABEL_WIDTH ? '' : escapeXml(formatDose(doseMg))}</text>`;
  });
  const yTicks = yScale.ticks.map(
    (tick) =>
      `<path d="M${left} ${getY(tick)}H${right}" stroke="#ccc"/><text x="${left - 4}" y="${getY(tick) + 4}" text-anchor="end">${yScale.formatTick(tick)}</text>`,
  );
  const xTicks = xScale.ticks.map(
    (tick) =>
      `<text x="${getX(tick)}" y="${bottom + 14}" text-anchor="middle">${xScale.formatTick(tick)}</text>`,
  );
  const line = points
    .map(([day, value]) => `${getX(day).toFixed(1)},${getY(value).toFixed(1)}`)
    .join(' ');
  return `<svg viewBox="0 0 716 150" font-size="11" role="img" aria-label="Weight trend">${[...bands, ...yTicks, ...xTicks].join('')}<text y="9">${weight.unit}</text><polyline points="${line}" fill="none" stroke="#121212" stroke-width="2"/></svg>`;
}

function renderCell({ figure, detail }: ReportCell): string {
  return `<td><b>${escapeXml(figure)}</b>${escapeXml(detail)}</td>`;
}

/** A self-contained document that fits one A4 or US Letter page. */
export function renderReportHtml(report: Report, weight: UnitFormatter): string {
  const { summary, rows } = createReportContent(report, weight);
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Treatment report</title><style>${STYLE}</style></head>
<body>
<h1>Treatment report</h1>
<p>${escapeXml(summary)}</p>
${renderWeightChart(report, weight)}
<table style="font-size: ${rows.length > MAX_FULL_SIZE_ROW_COUNT ? 7.5 : 8.5}pt">
<tr>${['Dose step', ...REPORT_COLUMNS].map((title) => `<th>${title}</th>`).join('')}</tr>
${rows.map(({ step, cells }) => `<tr>${[step, ...cells].map(renderCell).join('')}</tr>`).join('\n')}
</table>
<footer>${REPORT_NOTE}</footer>
</body>
</html>`;
}
