export const hostingPage = window.campusGuide ?? {};
