export const queryFunctions = {};
