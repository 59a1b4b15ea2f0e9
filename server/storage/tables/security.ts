export interface SecurityTables {}
