import {
  EARTH_RADIUS_KM,
  getDistanceKm,
  toRadians,
  type Point,
} from '@contract/geo';

const CELLS_PER_DEGREE = 2;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
/** No point of a cell is farther than this from its center. */
const CELL_RADIUS_KM = 40;
/** Keeps a point on the circle's edge from being lost to rounding. */
const MARGIN_KM = 0.001;

interface GridCell {
  /** Equals the SQL function `get_grid_cell` for every point of the cell. */
  number: number;
  /** Lower bound, in whole km, of the distance from the circle's center to the cell. */
  minDistanceKm: number;
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

function listCellIndexes(minDegrees: number, maxDegrees: number): number[] {
  const first = Math.floor(minDegrees * CELLS_PER_DEGREE);
  const last = Math.floor(maxDegrees * CELLS_PER_DEGREE);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function listColumns(center: Point, angularRadius: number): number[] {
  const containsPole = Math.abs(center.lat) + toDegrees(angularRadius) >= 90;
  if (containsPole) {
    return Array.from({ length: COLUMN_COUNT }, (_, column) => column);
  }
  const lngMargin = toDegrees(
    Math.asin(Math.sin(angularRadius) / Math.cos(toRadians(center.lat))),
  );
  return listCellIndexes(
    center.lng + 180 - lngMargin,
    center.lng + 180 + lngMargin,
  ).map(column => (column + COLUMN_COUNT) % COLUMN_COUNT);
}

/** Returns the half-degree cells that may hold a point within `radiusKm` of `center`. */
export function listCoveringCells(center: Point, radiusKm: number): GridCell[] {
  const angularRadius = (radiusKm + MARGIN_KM) / EARTH_RADIUS_KM;
  const rows = listCellIndexes(
    Math.max(0, center.lat + 90 - toDegrees(angularRadius)),
    Math.min(180, center.lat + 90 + toDegrees(angularRadius)),
  );
  const columns = listColumns(center, angularRadius);
  return rows
    .flatMap(row =>
      columns.map(column => {
        const centerDistanceKm = getDistanceKm(center, {
          lat: (row + 0.5) / CELLS_PER_DEGREE - 90,
          lng: (column + 0.5) / CELLS_PER_DEGREE - 180,
        });
        return {
          number: row * COLUMN_COUNT + column,
          minDistanceKm: Math.floor(centerDistanceKm - CELL_RADIUS_KM),
        };
      }),
    )
    .filter(cell => cell.minDistanceKm <= radiusKm);
}

/** The nearest cell comes first. */
export function listCoveringCellNumbers(
  center: Point,
  radiusKm: number,
): number[] {
  return listCoveringCells(center, radiusKm)
    .sort((first, second) => first.minDistanceKm - second.minDistanceKm)
    .map(cell => cell.number);
}
