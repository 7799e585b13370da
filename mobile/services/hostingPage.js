/** What the web page that hosts the app asks of it: { contentUrl, preview }. A phone has no such page. */
export const hostingPage = {};
