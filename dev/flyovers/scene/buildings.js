// Sizes are in yards. Each model stands on y = 0 with its front towards +z.
import {
  BoxGeometry,
  CylinderGeometry,
  ExtrudeGeometry,
  Group,
  MathUtils,
  Mesh,
  MeshLambertMaterial,
  Shape,
  Vector2,
} from 'three';
import { BUILDING_SITES } from '../../demo/course/landscape.js';

const COLORS = {
  wall: 0xfbf6e9,
  slate: 0x4a5c62,
  glass: 0x4f7f8c,
  green: 0x14664a,
  red: 0xc9502f,
  lamp: 0xf3be62,
  stone: 0xd9bc7e,
};
const WINDOW_SPACING = 3;

const createPart = (geometry, color) => new Mesh(geometry, new MeshLambertMaterial({ color }));

const createBox = ([width, height, depth], [x, y, z], color) =>
  createPart(new BoxGeometry(width, height, depth).translate(x, y + height / 2, z), color);

/** A triangular prism with its ridge along z. */
function createGable({ span, rise, length, baseHeight }, color) {
  const profile = new Shape()
    .moveTo(-span / 2, 0)
    .lineTo(span / 2, 0)
    .lineTo(0, rise);
  const geometry = new ExtrudeGeometry(profile, { depth: length, bevelEnabled: false });
  return createPart(geometry.translate(0, baseHeight, -length / 2), color);
}

function createHouse([width, height, depth]) {
  const roofSize = { span: depth + 1.2, rise: depth * 0.4, length: width + 1, baseHeight: height };
  const windowCount = Math.floor(width / WINDOW_SPACING);
  const windows = Array.from({ length: windowCount }, (_, index) => {
    const x = (index - (windowCount - 1) / 2) * WINDOW_SPACING;
    return createBox([1.5, height * 0.48, 0.3], [x, height * 0.3, depth / 2], COLORS.glass);
  });
  return new Group().add(
    createBox([width, height + 2, depth], [0, -2, 0], COLORS.wall),
    createGable(roofSize, COLORS.slate).rotateY(Math.PI / 2),
    ...windows,
  );
}

function createClubhouse() {
  const clockFace = new CylinderGeometry(1, 1, 0.3, 16).rotateX(Math.PI / 2).translate(0, 7, 6.5);
  return createHouse([36, 4.6, 10]).add(
    createBox([9, 7, 13], [0, 0, 0], COLORS.wall),
    createGable({ span: 9, rise: 4, length: 13, baseHeight: 7 }, COLORS.wall),
    createGable({ span: 11, rise: 4.9, length: 12.6, baseHeight: 6.8 }, COLORS.slate),
    createBox([2.6, 3.8, 0.3], [0, 0, 6.5], COLORS.green),
    createPart(clockFace, COLORS.green),
    createBox([1.5, 3, 1.5], [-13, 7.5, 0], COLORS.stone),
    createBox([1.5, 3, 1.5], [13, 7.5, 0], COLORS.stone),
  );
}

function createLighthouse() {
  // Rows of [bottom radius, top radius, height, colour], from the ground up.
  const sections = [
    [3, 2.6, 8, COLORS.wall],
    [2.6, 2.3, 5, COLORS.red],
    [2.3, 2, 5, COLORS.wall],
    [2.8, 2.8, 0.6, COLORS.slate],
    [1.5, 1.5, 2.2, COLORS.lamp],
    [2.2, 0, 1.8, COLORS.slate],
  ];
  const lighthouse = new Group().add(createHouse([10, 3, 6]).translateX(-8));
  let baseHeight = -2;
  for (const [bottomRadius, topRadius, height, color] of sections) {
    const geometry = new CylinderGeometry(topRadius, bottomRadius, height, 20);
    lighthouse.add(createPart(geometry.translate(0, baseHeight + height / 2, 0), color));
    baseHeight += height;
  }
  return lighthouse;
}

const MODEL_FACTORIES = {
  clubhouse: createClubhouse,
  lighthouse: createLighthouse,
  hut: () => createHouse([6, 3, 4]),
};

export const createBuildings = (site, terrain) =>
  Object.entries(BUILDING_SITES).map(([name, { point, bearing }]) => {
    const model = MODEL_FACTORIES[name]();
    model.position.copy(terrain.locateGround(site.toHoleFrame(new Vector2(...point))));
    return model.rotateY(Math.PI + site.heading - MathUtils.degToRad(bearing));
  });
