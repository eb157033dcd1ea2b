export interface FamilyTables {
  guardianships: { minorId: string; guardianId: string; linkedAt: Date };
}
