export const images = {
  openFullScreen: 'Abrir {{title}} a pantalla completa',
  notCached: 'Conéctate para cargar esta imagen',
  scale: '{{scale}}×',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  gestureHint: 'Pellizca para ampliar · Desliza hacia abajo para cerrar',
  resetHint: 'Toca dos veces para restablecer',
  choose: 'Elegir una imagen',
  replace: 'Cambiar la imagen',
  emptyTitle: 'Aún no hay imagen',
  privacy: 'Solo la ve quien puede abrir este panel. Se eliminan la ubicación y los datos de la cámara.',
  caption: 'Pie de imagen',
  captionHint: 'Opcional. Los lectores de pantalla lo usan para describir la imagen.',
  permissionDenied:
    'Tallgrass necesita acceder a tus fotos para añadir una imagen. Permítelo en los ajustes del sistema y vuelve a intentarlo.',
  openSettings: 'Abrir ajustes',
};
