<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Tangent</title>
    <link rel="icon" href="{{ logo_url }}" />
    {% block preview %}{% endblock %}
    <style>
      :root { --screen: #fcfded; --strong: #1f2937; --subtle: #616977; }
      @media (prefers-color-scheme: dark) {
        :root { --screen: #171515; --strong: #fcfded; --subtle: #a3a8b3; }
      }
      * { box-sizing: border-box; margin: 0; }
      body {
        display: grid; grid-template-columns: minmax(0, 440px); place-content: center; gap: 20px;
        min-height: 100vh; padding: 24px 16px; overflow-wrap: anywhere;
        background: var(--screen); color: var(--strong);
        font: 17px/1.5 ui-rounded, system-ui, sans-serif;
      }
      header { display: flex; align-items: center; gap: 10px; font-size: 24px; font-weight: 600; }
      header img { border-radius: 9px; }
      main {
        display: grid; gap: 12px; padding: 28px 24px; border-radius: 24px; color: #fff;
        background:
          radial-gradient(circle at 100% 0, #ffffff14 90px, #ffffff0d 91px 150px, #0000 151px),
          linear-gradient(135deg, #3b1799, #6d28d9);
      }
      h1 { font-size: 28px; font-weight: 600; line-height: 1.15; }
      blockquote { margin-bottom: 12px; font-size: 24px; font-weight: 500; line-height: 1.25; }
      blockquote ~ h1 { font-size: 18px; }
      .cover { max-width: 100%; height: 140px; border-radius: 16px; object-fit: cover; }
      .source { color: #ffc257; font-size: 13px; font-weight: 700; text-transform: uppercase; }
      .button {
        padding: 13px; border-radius: 26px; background: #7c3aed; box-shadow: 0 4px #5420ad;
        color: #fff; font-weight: 600; text-align: center; text-decoration: none;
      }
      footer { color: var(--subtle); font-size: 15px; text-align: center; }
    </style>
  </head>
  <body>
    <header><img src="{{ logo_url }}" alt="" width="40" height="40" />Tangent</header>
    {% block content %}{% endblock %}
    <footer>Podcasts, books, videos and articles in one feed that’s worth your time.</footer>
  </body>
</html>
