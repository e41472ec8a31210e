/** The value of `WORKSPACE_CREATOR_DOMAINS` that lets every address create a workspace. */
export const ANY_DOMAIN = '*';

/** `creatorDomains` is a comma-separated list. A subdomain needs its own entry, and an empty list admits nobody. */
export function canCreateWorkspace(email: string, creatorDomains: string): boolean {
  const domains = creatorDomains.split(',').map((domain) => domain.trim().toLowerCase());
  const emailDomain = email.slice(email.lastIndexOf('@') + 1).toLowerCase();
  return domains.includes(ANY_DOMAIN) || domains.includes(emailDomain);
}
