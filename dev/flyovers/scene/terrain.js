import { createDistanceFields } from './distanceFields.js';
import { createGrid } from './grid.js';
import { createBoundaryField, createHeightField } from './heightField.js';
import { createLightField } from './lightField.js';
import { toScenePosition } from './math.js';
import { createGorseField } from './plants.js';

/** The fields from which the ground and its plants are built, all derived from the outlines. */
export function createTerrain(site) {
  const grid = createGrid(site.layout.line.length);
  const distances = {
    ...createDistanceFields(grid, site.outlines),
    boundary: createBoundaryField(grid, site),
  };
  const heights = createHeightField(grid, distances);
  return {
    grid,
    distances,
    heights,
    light: createLightField(grid, heights),
    gorse: createGorseField(grid, distances),
    locateGround: (point) => toScenePosition(point, heights.sampleYards(point.x, point.y)),
  };
}
