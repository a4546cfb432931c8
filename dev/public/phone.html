<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Marram</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #e2e3dc;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 24px;
        box-shadow: 0 8px 24px rgb(24 33 30 / 20%);
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Marram at the size of a phone" allow="fullscreen"></iframe>
  </body>
</html>
