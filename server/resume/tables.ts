export interface ResumeTables {}
