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

/* On a phone, text is never wider than its parent, and shrinks only with flexShrink. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
