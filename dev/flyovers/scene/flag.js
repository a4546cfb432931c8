import {
  CircleGeometry,
  CylinderGeometry,
  DoubleSide,
  Group,
  Mesh,
  MeshBasicMaterial,
  PlaneGeometry,
} from 'three';

// In yards, and oversized so that the flag shows from the tee.
const POLE_HEIGHT = 4.6;
const CLOTH_WIDTH = 1.8;
const CLOTH_HEIGHT = 1.15;
const SHADOW_LENGTH = 8;
const FLUTTER_RADIANS_PER_FLYOVER = 45;

const createMesh = (geometry, parameters) => new Mesh(geometry, new MeshBasicMaterial(parameters));
const layFlat = (geometry) => geometry.rotateX(-Math.PI / 2).translate(0, 0.15, 0);

export function createFlag(position) {
  const pole = new CylinderGeometry(0.065, 0.065, POLE_HEIGHT, 6).translate(0, POLE_HEIGHT / 2, 0);
  const shadow = new PlaneGeometry(SHADOW_LENGTH, 0.25).translate(-SHADOW_LENGTH / 2, 0, 0);
  const cloth = new PlaneGeometry(CLOTH_WIDTH, CLOTH_HEIGHT, 10, 1);
  cloth.translate(CLOTH_WIDTH / 2, POLE_HEIGHT - CLOTH_HEIGHT / 2, 0);
  const restPositions = cloth.attributes.position.clone();
  cloth.setAttribute('color', restPositions.clone());

  const object = new Group().add(
    createMesh(pole, { color: 0xffffff }),
    createMesh(cloth, { vertexColors: true, side: DoubleSide }),
    createMesh(layFlat(new CircleGeometry(0.24, 12)), { color: 0x1c2a18 }),
    createMesh(layFlat(shadow).rotateY(0.2), { color: 0x102224, transparent: true, opacity: 0.25 }),
  );
  object.position.copy(position);

  function animateCloth(progress) {
    const { position: positions, color: colors } = cloth.attributes;
    for (let index = 0; index < positions.count; index += 1) {
      const x = restPositions.getX(index);
      const phase = x * 4 - progress * FLUTTER_RADIANS_PER_FLYOVER;
      positions.setY(index, restPositions.getY(index) + x * (0.04 * Math.sin(phase) - 0.08));
      positions.setZ(index, x * 0.2 * Math.sin(phase));
      colors.setXYZ(index, 0.84 + 0.14 * Math.cos(phase), 0.19, 0.13);
    }
    positions.needsUpdate = true;
    colors.needsUpdate = true;
  }

  return { object, animateCloth };
}
