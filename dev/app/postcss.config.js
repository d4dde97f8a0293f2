// Metro cannot bundle the images in leaflet.css, and warns about each. They belong to Leaflet's
// layer control and default marker, which the app does not use.
const removeLeafletImages = {
  postcssPlugin: 'remove-leaflet-images',
  Declaration(declaration) {
    if (declaration.value.startsWith('url(images/')) declaration.remove();
  },
};

module.exports = { plugins: [removeLeafletImages] };
