export const workspaceFunctions = {};
