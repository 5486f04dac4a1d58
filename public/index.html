<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F6F6F4" />
    <meta name="color-scheme" content="only light" />
    <meta name="description" content="견적서, 영수증, 이력서 등 업무 서식을 작성하고 PDF로 내보냅니다." />
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="apple-touch-icon" href="icons/192.png" />
    <title>서류뚝딱</title>
    <style>
      /* The app fills the window, and its own lists do the scrolling. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f6f6f4;
      }
      #root {
        display: flex;
      }
      /* Where the app's header will be. Drawing it also loads the Korean font while the script arrives. */
      #starting {
        padding: 17px 20px;
        font:
          15px/22px 'Apple SD Gothic Neo',
          'Malgun Gothic',
          'Noto Sans CJK KR',
          'Bundled Sans',
          sans-serif;
        color: #5b625d;
      }
      #starting b {
        font-size: 22px;
        font-weight: 800;
        line-height: 30px;
        letter-spacing: -0.6px;
        color: #2e5a3d;
      }
    </style>
  </head>
  <body>
    <noscript>서류뚝딱을 사용하려면 브라우저에서 JavaScript를 켜 주십시오.</noscript>
    <div id="root">
      <div id="starting">
        <b>서류뚝딱</b>
        <p>서식을 불러오고 있습니다…</p>
      </div>
    </div>
  </body>
</html>
