import { Mesh, MeshLambertMaterial, SphereGeometry } from 'three';

const MARKER_COLORS = { white: 0xffffff, yellow: 0xf5cf3a, red: 0xd8432a };
const MARKER_OFFSETS_YARDS = [-2.6, 2.6];
const MARKER_RADIUS_YARDS = 0.28;

export const createTeeMarkers = (site, terrain) =>
  site.layout.teeBoxes.flatMap(({ name, distance }) =>
    MARKER_OFFSETS_YARDS.map((offset) => {
      const material = new MeshLambertMaterial({ color: MARKER_COLORS[name] });
      const marker = new Mesh(new SphereGeometry(MARKER_RADIUS_YARDS, 10, 8), material);
      marker.position.copy(terrain.locateGround(site.locateOffset(distance, offset)));
      return marker.translateY(MARKER_RADIUS_YARDS);
    }),
  );
