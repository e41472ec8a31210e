export const portal = {
  emptyTitle: 'No published dashboards',
  emptyMessageForBuilders: 'Build a dashboard and publish it here for your team.',
  emptyMessageForViewers: 'Dashboards appear here as soon as your team publishes them.',
  createDashboard: 'Create dashboard',
  search: 'Search dashboards',
  closeSearch: 'Close search',
  noMatches: 'No dashboard has “{{searchText}}” in its title.',
  noWidgets: 'No widgets yet',
};
