export const dashboardFunctions = {};
