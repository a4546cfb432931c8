<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Flyover scene</title>
  <script type="importmap">
    {
      "imports": {
        "three": "/node_modules/three/build/three.module.js",
        "three/addons/": "/node_modules/three/examples/jsm/"
      }
    }
  </script>
  <script type="module">
    import { createFlyover } from './flyover.js';

    window.createFlyover = createFlyover;
  </script>
</html>
