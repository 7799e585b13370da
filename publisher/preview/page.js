/** Inside a script, only "<" can end the script or open a comment, so without it any text stays text. */
const scriptSafe = value => JSON.stringify(value).replaceAll("<", "\\u003c");

/** The app's page, with `window.campusGuide` set before the app's own script runs. */
export const pageWith = (html, campusGuide) =>
  html.replace("</head>", () => `<script>window.campusGuide = ${scriptSafe(campusGuide)};</script></head>`);
