export interface OperationsTables {}
