import { pooledStanding, THRESHOLD_PERCENT } from '#models/attendance/attendance';
import type { attendanceReportApi } from '#models/attendance/attendance-report.api';
import { LIMITS } from '#models/base/limits';
import { attendanceByCourse } from '../../data/attendance/attendance-figures';
import { pageFrom } from '../../data/query/paging';
import { writeCsv } from '../../providers/sheets/write-csv';
import { csvDownload, type Handlers } from '../engine/handlers';
import { reporting } from '../engine/reporting';

const HEADINGS = [
  'Code',
  'Course',
  'Term',
  'Students',
  'Marks',
  'Attended',
  'Attendance %',
  `Students below ${THRESHOLD_PERCENT}%`,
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
      ]);
      return csvDownload(`attendance-${context.today}`, writeCsv(HEADINGS, rows));
    }
    const { percent, held } = pooledStanding(items);
    const coursesBelow = items.filter(({ flagged }) => flagged).length;
    return { ...pageFrom(items, { limit, offset }), percent, held, coursesBelow };
  },
};
