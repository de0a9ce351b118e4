<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tangent Privacy Policy</title>
  </head>
  <body style="font: 17px/1.5 system-ui; max-width: 34em; margin: auto; padding: 24px; background: #fcfded; color: #1f2937">
    <h1>Privacy Policy</h1>
    <p>This is a development server. It keeps your email address, interests, library and questions on the computer that runs it, and sends them nowhere else.</p>
    <p>A production server links here to its operator’s policy, set with <code>PRIVACY_URL</code>.</p>
  </body>
</html>
