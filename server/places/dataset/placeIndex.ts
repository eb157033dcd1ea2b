import type { PlacesTables } from '../tables';
import { readPostalTowns } from './postalTowns';
import { listRegionSpellings } from './regions';
import { getAreaWeight, readTowns, type SourceTown } from './towns';

/** A US place that is in no mailing address is usually a part of another town. */
const NON_POSTAL_AREA_FACTOR = 0.4;

export type PlaceIndex = {
  [Table in Exclude<keyof PlacesTables, 'venues'>]: PlacesTables[Table][];
};

function getNonPostalAreaWeight(town: SourceTown): number {
  return town.regionCode.startsWith('US.')
    ? town.areaWeight * NON_POSTAL_AREA_FACTOR
    : town.areaWeight;
}

/** Builds the rows of each table from the bundled GeoNames data (CC BY 4.0). */
export async function buildPlaceIndex(): Promise<PlaceIndex> {
  const worldTowns = await readTowns();
  const postalTowns = await readPostalTowns(worldTowns);
  // Sorted, so that a prefix search reads adjacent pages.
  const towns = [
    ...new Set([...worldTowns, ...postalTowns.map(({ town }) => town)]),
  ].sort((first, second) => (first.searchKey < second.searchKey ? -1 : 1));
  const townIds = new Map(towns.map((town, id) => [town, id]));
  // The ZIP codes of a town divide its population between them.
  const postalAreaWeights = new Map(
    postalTowns.map(({ town, zipCodes }) => [
      town,
      getAreaWeight(town.population / zipCodes.length),
    ]),
  );
  return {
    regions: listRegionSpellings(new Set(towns.map(town => town.regionCode))),
    towns: towns.map((town, id) => ({
      id,
      name: town.name,
      searchKey: town.searchKey,
      regionCode: town.regionCode,
      lat: town.lat,
      lng: town.lng,
      population: town.population,
      areaWeight: postalAreaWeights.get(town) ?? getNonPostalAreaWeight(town),
    })),
    townAliases: towns.flatMap((town, townId) =>
      town.aliasKeys.map(searchKey => ({ townId, searchKey })),
    ),
    zipCodes: postalTowns.flatMap(({ town, zipCodes }) =>
      zipCodes.map(zipCode => ({
        ...zipCode,
        townId: townIds.get(town)!,
        areaWeight: postalAreaWeights.get(town)!,
      })),
    ),
  };
}
