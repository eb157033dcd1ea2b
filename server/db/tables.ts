import type { AuthTables } from '../auth/tables';
import type { ChatTables } from '../chat/tables';
import type { EventsTables } from '../events/tables';
import type { FamilyTables } from '../family/tables';
import type { HighlightsTables } from '../highlights/tables';
import type { HostingTables } from '../hosting/tables';
import type { NotificationsTables } from '../notifications/tables';
import type { PlacesTables } from '../places/tables';
import type { ResumeTables } from '../resume/tables';
import type { SafetyTables } from '../safety/tables';
import type { SharingTables } from '../sharing/tables';
import type { UsersTables } from '../users/tables';

/** Table and column names are camelCase here and snake_case in SQL. */
export interface Tables
  extends
    AuthTables,
    ChatTables,
    EventsTables,
    FamilyTables,
    HighlightsTables,
    HostingTables,
    NotificationsTables,
    PlacesTables,
    ResumeTables,
    SafetyTables,
    SharingTables,
    UsersTables {}
