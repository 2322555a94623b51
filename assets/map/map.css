/* Android keeps the app's fonts in fonts/, and iOS at the root of the bundle. */
@font-face {
  font-family: 'JetBrains Mono';
  src: url('../fonts/JetBrainsMono-Medium.ttf'), url('../JetBrainsMono-Medium.ttf');
}

html,
body,
#map {
  height: 100%;
  margin: 0;
}

#map {
  background: radial-gradient(var(--fill) 1px, var(--background) 1.5px) 0 0 / 16px 16px;
  font:
    11px/14px 'JetBrains Mono',
    monospace;
}

.plan-feature {
  fill: var(--faintFill);
  fill-opacity: 1;
  stroke: var(--secondary);
  stroke-width: 1;
}

.plan-grounds {
  fill: var(--background);
  stroke-dasharray: 2 6;
}

.plan-building {
  fill: var(--fill);
  stroke: var(--foreground);
  stroke-width: 1.5;
}

.plan-road,
.plan-path {
  stroke: var(--fill);
  stroke-width: 12;
  stroke-linecap: butt;
}

.plan-path {
  stroke-width: 4;
}

.plan-feature[fill='none'] {
  fill: none;
}

.plan-label span {
  position: absolute;
  transform: translate(-50%, -50%);
  width: max-content;
  max-width: 12ch;
  color: var(--foreground);
  text-align: center;
}

.accuracy {
  fill: var(--marker);
  fill-opacity: 0.14;
  stroke: var(--marker);
  stroke-width: 1.5;
}

.position {
  box-sizing: border-box;
  border: 3px solid var(--background);
  background: var(--marker);
  box-shadow: 0 0 0 2px var(--marker);
}

#map .leaflet-control-scale {
  margin: 8px;
}

#map .leaflet-control-scale-line,
#map .leaflet-control-attribution {
  border-color: var(--foreground);
  background: var(--background);
  color: var(--foreground);
  text-shadow: none;
}

#map .leaflet-control-attribution {
  font-size: 9px;
}
