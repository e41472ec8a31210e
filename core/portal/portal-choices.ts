import { z } from 'zod';

import { idSchema } from '../common/primitives';

export const MAX_FAVORITES = 100;
export const MAX_DISMISSED_KEYS = 300;

/** `portalChoices/{workspaceId}_{userId}`, which also holds those two ids: what one member has chosen on the portal. */
export const portalChoicesSchema = z.object({
  /** Dashboard ids in the order in which they were added. The member may have lost access to some. */
  favoriteIds: z.array(idSchema).max(MAX_FAVORITES).default([]),
  /** The `dismissalKeys` of dismissed findings, oldest first. */
  dismissedKeys: z.array(idSchema).max(MAX_DISMISSED_KEYS).default([]),
});
export type PortalChoices = z.infer<typeof portalChoicesSchema>;
