import { pooledStanding, rawPercent, thresholdOf } from '#models/attendance/attendance';
import type { attendanceReportApi } from '#models/attendance/attendance-report.api';
import { LIMITS } from '#models/base/limits';
import { attendanceByCourse } from '../../data/attendance/attendance-figures';
import { pageFrom } from '../../data/query/paging';
import { writeCsv } from '../../providers/sheets/write-csv';
import { csvDownload, type Handlers } from '../engine/handlers';
import { reporting } from '../engine/reporting';
import { sumOf } from '#models/base/sum';

const headingsFor = (threshold: number): string[] => [
  'Code',
  'Course',
  'Term',
  'Students',
  'Marks',
  'Attended',
  'Attendance %',
  `Students below ${threshold}%`,
  'Excused absences',
  'Raw attendance %',
];

export const attendanceReportHandlers: Handlers<typeof attendanceReportApi> = {
  async read(context, { format, limit, offset, ...filter }) {
    const { items } = await attendanceByCourse(await reporting(context), {
      ...filter,
      limit: LIMITS.importRows,
      offset: 0,
    });
    items.sort((a, b) => (a.percent ?? 101) - (b.percent ?? 101));
    if (format === 'csv') {
      const rows = items.map((row) => [
        row.code,
        row.title,
        row.termName,
        row.students,
        row.held,
        row.attended,
        row.percent?.toFixed(1),
        row.below,
        row.excused,
        row.rawPercent?.toFixed(1),
      ]);
      return csvDownload(`attendance-${context.today}`, writeCsv(headingsFor(thresholdOf(context.institution)), rows));
    }
    const all = { ...pooledStanding(items), excused: sumOf(items, ({ excused }) => excused) };
    const coursesBelow = items.filter(({ flagged }) => flagged).length;
    return { ...pageFrom(items, { limit, offset }), ...all, rawPercent: rawPercent(all), coursesBelow };
  },
};
