<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; font-family: system-ui, sans-serif; line-height: 1.5">
    <h1 style="margin: 0; font-size: 24px">Brolly</h1>
    <p>Type this code into the app:</p>
    <p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">{{ .Token }}</p>
    <p>It works once. If you didn't ask for it, you can ignore this e-mail.</p>
  </body>
</html>
