<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tangent Terms</title>
  </head>
  <body style="font: 17px/1.5 system-ui; max-width: 34em; margin: auto; padding: 24px; background: #fcfded; color: #1f2937">
    <h1>Terms</h1>
    <p>This is a development server. Its catalog is sample content, its purchases are simulated and nobody is charged.</p>
    <p>A production server links here to its operator’s terms, set with <code>TERMS_URL</code>.</p>
  </body>
</html>
