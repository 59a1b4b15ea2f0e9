export interface TimetablerTables {}
