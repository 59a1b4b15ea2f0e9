export interface HrTables {}
