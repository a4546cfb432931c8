import {
  AmbientLight,
  ColorManagement,
  DirectionalLight,
  Fog,
  LinearSRGBColorSpace,
  PerspectiveCamera,
  Scene,
  WebGLRenderer,
} from 'three';
import { createBuildings } from './buildings.js';
import { computeCameraPose } from './cameraPath.js';
import { createFlag } from './flag.js';
import { createGround } from './ground.js';
import { SUN_DIRECTION } from './lightField.js';
import { seededRandom, toScenePosition } from './math.js';
import { createPlants } from './plants.js';
import { createSite } from './site.js';
import { createSky, HAZE_COLOR } from './sky.js';
import { createTeeMarkers } from './teeMarkers.js';
import { createTerrain } from './terrain.js';

const FRAME_WIDTH = 960;
const FRAME_HEIGHT = 540;
const HAZE_STYLE = `rgb(${HAZE_COLOR.join()})`;

function createRenderer() {
  // Colours are authored as they appear on screen, so no colour-space conversion applies.
  ColorManagement.enabled = false;
  const renderer = new WebGLRenderer({ antialias: true });
  renderer.outputColorSpace = LinearSRGBColorSpace;
  renderer.setSize(FRAME_WIDTH, FRAME_HEIGHT);
  renderer.setClearColor(HAZE_STYLE);
  return renderer;
}

/** Lights for the buildings and tee markers; everything else has its light baked in. */
function createLights() {
  const sun = new DirectionalLight(0xffe6c0, 1.3);
  sun.position.copy(toScenePosition(SUN_DIRECTION, SUN_DIRECTION.z));
  return [sun, new AmbientLight(0xfaf8f4, 2.95)];
}

/** Builds one hole's scene. `renderFrame(progress)` returns a JPEG data URL. */
export function createFlyover(holeNumber) {
  seededRandom(holeNumber);
  const renderer = createRenderer();
  const site = createSite(holeNumber);
  const terrain = createTerrain(site);
  const sky = createSky(holeNumber);
  const flag = createFlag(terrain.locateGround(site.toHoleFrame(site.layout.green.centre)));
  const camera = new PerspectiveCamera(44, FRAME_WIDTH / FRAME_HEIGHT, 4, 9000);
  const scene = new Scene().add(
    createGround(terrain),
    createPlants(terrain, site.layout.line.length),
    sky,
    flag.object,
    ...createBuildings(site, terrain),
    ...createTeeMarkers(site, terrain),
    ...createLights(),
  );
  scene.fog = new Fog(HAZE_STYLE, -250, 3300);

  return {
    renderFrame(progress) {
      const { position, target } = computeCameraPose(site, progress);
      camera.position.copy(position);
      camera.lookAt(target);
      sky.position.copy(position);
      flag.animateCloth(progress);
      renderer.render(scene, camera);
      return renderer.domElement.toDataURL('image/jpeg', 0.97);
    },
  };
}
