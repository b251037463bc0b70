export const routeRuns = {};
