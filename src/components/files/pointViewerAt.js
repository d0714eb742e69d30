/** Tells the pdf.js page, made by scripts/build-pdf-viewer.js, which file to show. */
export const pointViewerAt = (viewer, url) =>
  viewer.html.replace('data-pdf-url=""', `data-pdf-url="${encodeURIComponent(url)}"`);
