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
    </style>
  </head>
  <body>
    <noscript>서류뚝딱을 사용하려면 브라우저에서 JavaScript를 켜 주십시오.</noscript>
    <div id="root"></div>
  </body>
</html>
