export interface AttendanceTables {}
