export const settings = {
  title: 'Ajustes',
  account: 'Cuenta',
  display: 'Pantalla',
  language: 'Idioma',
  appearance: 'Apariencia',
  appearances: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  cache: {
    title: 'Tamaño de la caché',
    description:
      'Lo que has visto se queda en este dispositivo y se abre sin conexión. Si la caché se llena, se quita lo que lleva más tiempo sin usarse.',
    usage: '{{used}} de {{limit}} en uso',
    limit: 'Límite',
    clear: 'Vaciar caché',
    cleared: 'Caché vaciada',
    offlineTitle: '¿Vaciar la caché sin conexión?',
    offlineMessage: 'Los paneles no se abrirán hasta que vuelvas a conectarte.',
  },
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Los paneles guardados para usarlos sin conexión se quitarán de este dispositivo.',
  version: 'Versión {{version}}',
  pages: { privacyPolicy: 'Privacidad', accountDeletion: 'Eliminación de cuenta' },
  privacy: 'Sin analítica ni rastreo',
};
