export const images = {
  openFullScreen: 'Open {{title}} full screen',
  notCached: 'Go online to load this image',
  scale: '{{scale}}×',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  gestureHint: 'Pinch to zoom · Swipe down to close',
  resetHint: 'Double-tap to reset',
  choose: 'Choose a picture',
  replace: 'Replace picture',
  emptyTitle: 'No picture yet',
  privacy: 'Only people who can open this dashboard see it. Location and camera details are removed.',
  caption: 'Caption',
  captionHint: 'Optional. Screen readers use it to describe the picture.',
  permissionDenied:
    'Tallgrass needs access to your photos to add a picture. Allow it in the system settings, then try again.',
  openSettings: 'Open settings',
};
