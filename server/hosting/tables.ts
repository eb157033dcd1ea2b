export interface HostingTables {}
