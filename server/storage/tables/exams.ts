export interface ExamsTables {}
