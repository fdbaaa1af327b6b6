/* eslint-disable @typescript-eslint/no-require-imports -- Each bundle holds only its own branch. */
if (process.env.EXPO_OS === 'web') {
  const { loadPreviewLibraries } =
    require('./preview/libraries') as typeof import('./preview/libraries');
  // Skia reads the CanvasKit global while the app's modules load.
  void loadPreviewLibraries().then((sqlJs) => {
    const { startPreview } =
      require('./preview/startPreview') as typeof import('./preview/startPreview');
    startPreview(sqlJs);
  });
} else {
  require('./startOnPhone');
}
