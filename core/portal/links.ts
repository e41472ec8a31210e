/** Web servers and mail programs refuse or cut longer addresses. */
export const MAX_LINK_LENGTH = 8_000;
