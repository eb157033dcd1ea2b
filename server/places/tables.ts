import type { Generated } from 'kysely';

export interface TownRow {
  id: number;
  /** Such as "Plano, TX". */
  name: string;
  searchKey: string;
  /** GeoNames country and first-level division, such as "US.TX". */
  regionCode: string;
  lat: number;
  lng: number;
  population: number;
  /** Relative radius of the area around this point that is labelled with the town's name. */
  areaWeight: number;
}

interface ZipCodeRow {
  code: string;
  townId: number;
  lat: number;
  lng: number;
  areaWeight: number;
}

/** One spelling of a country ("US") or of a state or province ("US.TX"). */
export interface RegionRow {
  searchKey: string;
  code: string;
}

export interface PlacesTables {
  regions: RegionRow;
  towns: TownRow;
  townAliases: { townId: number; searchKey: string };
  zipCodes: ZipCodeRow;
  /** The ball fields that hosts add. */
  venues: {
    id: Generated<string>;
    ownerId: string;
    name: string;
    address: string | null;
    townName: string;
    searchText: string;
    lat: number;
    lng: number;
    isPublic: boolean;
    savedAt: Date;
  };
}
