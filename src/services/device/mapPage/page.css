/* The colour variables come from the app's theme message. The shapes match src/features/map/MarkerShapes.tsx. */
html,
body,
#map {
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--surface);
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

.marker {
  position: absolute;
  top: -24px;
  left: -24px;
  width: 48px;
  height: 48px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--text);
  font:
    600 12px/1 system-ui,
    sans-serif;
}

.marker:active {
  opacity: 0.7;
}

.marker,
.marker span {
  display: flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
}

.pin {
  width: 30px;
  height: 30px;
  border: 2px solid var(--surface);
  border-radius: 50%;
}

.pin svg {
  width: 16px;
  height: 16px;
  fill: var(--surface);
}

.cluster {
  width: 36px;
  height: 36px;
  border: 1px solid var(--surface);
  border-radius: 50%;
}

.count {
  width: 27px;
  height: 27px;
  border-radius: 50%;
  background: var(--surface);
}

/* A square with one sharp corner, turned so that the corner points at the place. */
.selected {
  top: -52px;
}

.selected .pin {
  width: 42px;
  height: 42px;
  border-bottom-right-radius: 4px;
  transform: rotate(45deg);
}

.selected svg {
  width: 22px;
  height: 22px;
  transform: rotate(-45deg);
}

.badge {
  position: absolute;
  top: -4px;
  left: 30px;
  padding: 4px 5px;
  border-radius: 10px;
  background: var(--text);
  color: var(--surface);
}
