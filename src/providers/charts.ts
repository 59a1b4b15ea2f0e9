import {
  BarController,
  BarElement,
  CategoryScale,
  Chart,
  Legend,
  LineController,
  LineElement,
  LinearScale,
  PointElement,
  Tooltip,
} from 'chart.js';

Chart.register(
  BarController,
  BarElement,
  CategoryScale,
  Legend,
  LineController,
  LineElement,
  LinearScale,
  PointElement,
  Tooltip,
);

export interface Series {
  label: string;
  values: readonly (number | null)[];
  /** A theme colour. By default, each series takes the next one. */
  colour?: 'accent' | 'edge' | 'good' | 'warn' | 'bad' | 'info';
}

export interface ChartSpec {
  kind: 'bar' | 'line';
  labels: readonly string[];
  series: readonly Series[];
  horizontal: boolean;
  stacked: boolean;
  min?: number;
  max?: number;
  format(value: number): string;
}

const COLOURS = ['accent', 'edge', 'warn', 'info', 'bad', 'good'];
const SHORT_LINE = /\S.{0,8}(?=\s|$)|\S+/g;
const POINTS = ['circle', 'rect', 'triangle', 'rectRot'] as const;

/** Draws in the colours and text size that the canvas has now. Returns the function that clears it. */
export function drawChart(canvas: HTMLCanvasElement, spec: ChartSpec): () => void {
  const style = getComputedStyle(canvas);
  const token = (name: string): string => style.getPropertyValue(`--${name}`).trim();
  Chart.defaults.font = { ...Chart.defaults.font, family: style.fontFamily, size: parseFloat(style.fontSize) };
  Chart.defaults.color = token('ink-soft');

  const { stacked, min, max } = spec;
  // Long names under a chart go on several lines: turned sideways, they would take its room.
  const lines = spec.labels.map((label) => label.match(SHORT_LINE) ?? [label]);
  const wraps = !spec.horizontal && spec.kind === 'line' && lines.some(({ length }) => length > 2);
  const ticks = wraps ? { maxRotation: 0, callback: (_: unknown, index: number) => lines[index] } : {};
  const categories = { stacked, ticks, grid: { display: false }, border: { color: token('edge') } };
  const values = {
    stacked,
    min,
    max,
    beginAtZero: true,
    grid: { color: token('rule') },
    border: { display: false },
    ticks: { maxTicksLimit: 6, precision: 0, callback: (value: string | number) => spec.format(Number(value)) },
  };

  const chart = new Chart(canvas, {
    type: spec.kind,
    data: {
      labels: [...spec.labels],
      datasets: spec.series.map(({ label, values, colour }, index) => {
        const ink = token(colour ?? COLOURS[index % COLOURS.length] ?? 'accent');
        // Lines differ by dash and point as well as by colour.
        const line = {
          borderWidth: 2,
          borderDash: index ? [6, 4] : [],
          pointRadius: 4,
          pointStyle: POINTS[index % POINTS.length],
          clip: 8,
        };
        const bar = { borderRadius: 2, maxBarThickness: 40 };
        return {
          label,
          data: [...values],
          backgroundColor: ink,
          borderColor: ink,
          ...(spec.kind === 'line' ? line : bar),
        };
      }),
    },
    options: {
      animation: false,
      maintainAspectRatio: false,
      indexAxis: spec.horizontal ? 'y' : 'x',
      interaction: { mode: 'index', axis: spec.horizontal ? 'y' : 'x', intersect: false },
      scales: spec.horizontal ? { x: values, y: categories } : { x: categories, y: values },
      plugins: {
        legend: {
          display: spec.series.length > 1,
          align: 'start',
          labels: { boxWidth: 10, boxHeight: 10, usePointStyle: spec.kind === 'line' },
        },
        tooltip: {
          backgroundColor: token('ink'),
          titleColor: token('paper'),
          bodyColor: token('paper'),
          callbacks: {
            label: ({ dataset, raw }) => `${dataset.label}: ${raw === null ? '–' : spec.format(Number(raw))}`,
          },
        },
      },
    },
  });
  return () => chart.destroy();
}
