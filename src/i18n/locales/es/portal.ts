export const portal = {
  emptyTitle: 'No hay paneles publicados',
  emptyMessageForBuilders: 'Crea un panel y publícalo aquí para tu equipo.',
  emptyMessageForViewers: 'Los paneles aparecen aquí en cuanto tu equipo los publica.',
  createDashboard: 'Crear panel',
  search: 'Buscar paneles',
  closeSearch: 'Cerrar búsqueda',
  noMatches: 'Ningún panel tiene «{{searchText}}» en su título.',
  noWidgets: 'Aún no hay widgets',
};
