/* FlashList mounts every row while a covered stack screen has no size. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws no focus ring around a text field. */
input {
  outline: none;
}

.map-label {
  font: 500 11px IBMPlexSans_500Medium;
  letter-spacing: 0.6px;
  paint-order: stroke;
  text-transform: uppercase;
  white-space: nowrap;
}

.map-marker > * {
  position: absolute;
  transform: translate(-50%, -50%);
}
