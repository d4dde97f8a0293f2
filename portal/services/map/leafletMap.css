.map-frame {
  position: absolute;
  inset: 0;
  /* Unlike `hidden`, `clip` cannot be scrolled by focusing a marker. */
  overflow: clip;
  isolation: isolate;
}

.map-frame .map-canvas {
  position: absolute;
  top: 50%;
  left: 50%;
  rotate: calc(-1 * var(--map-heading, 0deg));
  transition: rotate var(--map-rotation-duration, 0ms) linear;
  background: none;
  outline-offset: -3px;
}

.map-frame .map-marker {
  display: flex;
  align-items: center;
  justify-content: center;
  border-radius: 50%;
}

.map-marker > div {
  flex: none;
  rotate: var(--map-heading, 0deg);
  transition: rotate var(--map-rotation-duration, 0ms) linear;
}

/* At a fractional zoom, tiles meet between pixels. Overlapping them hides the seam. */
.map-frame .map-opaque-layer img.leaflet-tile {
  width: 257px !important;
  height: 257px !important;
  mix-blend-mode: normal;
}
