/* global L, document, window, Image */
// Draws what the app sends. `MapMessage` in src/widgets/map/model/mapMessages.ts is the protocol.

const WORLD_TILE_MAX_ZOOM = 3;
const WORLD_MAX_ZOOM = 7;
const OVERVIEW_ZOOM = 4;
const STREET_ZOOM = 17;
const PLAN_MIN_ZOOM = 13;
const PLAN_ZOOM = 18;
const ROOM_ZOOM = 19;
const MAX_ZOOM = 21;
const TILE_SIZE_PX = 256;
const MARKER_SIZE_PX = 16;
const LABEL_MIN_WIDTH_PX = 64;
const PLAN_KINDS = ['grounds', 'road', 'path', 'building', 'room'];

const map = L.map('map', { zoomControl: false, minZoom: 1, maxZoom: MAX_ZOOM });
map.attributionControl.setPrefix(false);
map.createPane('plan').style.zIndex = 300;
map.createPane('planLabels').style.zIndex = 450;
L.control.scale({ imperial: false }).addTo(map);

const view = { colors: undefined, plan: undefined, position: undefined, isFollowing: true };
const planLayer = L.layerGroup().addTo(map);
const positionLayer = L.layerGroup().addTo(map);

/** Leaflet parses strings as HTML, so all outside text goes through an element. */
function createTextElement(text) {
  const element = document.createElement('span');
  element.textContent = text;
  return element;
}

/** The tiles hold opacity only; this layer fills them with the theme's foreground colour. */
const TintedTileLayer = L.GridLayer.extend({
  createTile({ x, y, z }, onDone) {
    const canvas = document.createElement('canvas');
    const image = new Image();
    image.onload = () => {
      canvas.width = image.width;
      canvas.height = image.height;
      const context = canvas.getContext('2d');
      context.drawImage(image, 0, 0);
      context.globalCompositeOperation = 'source-in';
      context.fillStyle = view.colors.foreground;
      context.fillRect(0, 0, canvas.width, canvas.height);
      onDone(null, canvas);
    };
    // A missing tile stays transparent.
    image.onerror = () => onDone(null, canvas);
    image.src = `${this.options.directory}/${z}/${x}/${y}.png`;
    return canvas;
  },
});

function createStreetLayer({ box, minZoom, maxZoom, attribution }) {
  const unproject = (x, y) => map.unproject([x * TILE_SIZE_PX, y * TILE_SIZE_PX], 0);
  return new TintedTileLayer({
    directory: 'site/tiles',
    bounds: L.latLngBounds(unproject(box.minX, box.minY), unproject(box.maxX, box.maxY)),
    minZoom: WORLD_MAX_ZOOM + 1,
    minNativeZoom: minZoom,
    maxNativeZoom: maxZoom,
    attribution: createTextElement(attribution).innerHTML,
  });
}

const streetLayer = globalThis.siteTileset && createStreetLayer(globalThis.siteTileset).addTo(map);
const worldLayer = new TintedTileLayer({
  directory: 'world',
  maxNativeZoom: WORLD_TILE_MAX_ZOOM,
  maxZoom: WORLD_MAX_ZOOM,
}).addTo(map);

function drawPlanLabel(name, bounds) {
  const west = map.project(bounds.getNorthWest()).x;
  const east = map.project(bounds.getSouthEast()).x;
  const isPoint = west === east;
  if (isPoint ? map.getZoom() < PLAN_ZOOM : east - west < LABEL_MIN_WIDTH_PX) return;
  // The label of the area that holds the position moves up, clear of the marker.
  const isOnMarker = map.project(bounds.getCenter()).distanceTo(map.project(view.position)) < 24;
  const icon = L.divIcon({
    className: 'plan-label',
    html: createTextElement(name),
    iconSize: [0, 0],
    iconAnchor: [0, isOnMarker ? 28 : 0],
  });
  const options = { icon, pane: 'planLabels', interactive: false, keyboard: false };
  L.marker(bounds.getCenter(), options).addTo(planLayer);
}

function drawPlan() {
  planLayer.clearLayers();
  if (!view.plan || map.getZoom() < PLAN_MIN_ZOOM) return;
  const floor = view.position.floor ?? 0;
  const hasRooms = map.getZoom() >= ROOM_ZOOM;
  const shapes = view.plan.features
    .filter(({ properties }) => (properties.level ?? floor) === floor)
    .filter(({ properties }) => hasRooms || properties.kind !== 'room')
    .map(feature => {
      const { kind } = feature.properties;
      const layer = L.geoJSON(feature, {
        pane: 'plan',
        interactive: false,
        className: PLAN_KINDS.includes(kind) ? `plan-feature plan-${kind}` : 'plan-feature',
        pointToLayer: (_feature, center) => L.circleMarker(center, { radius: 0, stroke: false }),
      });
      return { ...feature.properties, layer, bounds: layer.getBounds() };
    })
    .filter(({ bounds }) => bounds.isValid());
  const rooms = shapes.filter(({ kind }) => kind === 'room');

  for (const { kind, name, layer, bounds } of shapes) {
    layer.addTo(planLayer);
    const isCoveredByRooms = kind !== 'room' && rooms.some(room => bounds.overlaps(room.bounds));
    if (name && !isCoveredByRooms) drawPlanLabel(name, bounds);
  }
}

function drawPosition() {
  const { position } = view;
  positionLayer.clearLayers();
  if (position.accuracyM) {
    const options = { radius: position.accuracyM, className: 'accuracy', interactive: false };
    L.circle(position, options).addTo(positionLayer);
  }
  const icon = L.divIcon({ className: 'position', iconSize: [MARKER_SIZE_PX, MARKER_SIZE_PX] });
  L.marker(position, { icon, interactive: false, keyboard: false }).addTo(positionLayer);
}

/** The closest zoom at which the bundled data shows something around the position. */
function getDetailZoom() {
  const { position, isOnSitePlan } = view;
  if (isOnSitePlan) return position.floor === undefined ? PLAN_ZOOM : ROOM_ZOOM;
  return streetLayer?.options.bounds.contains(position) ? STREET_ZOOM : OVERVIEW_ZOOM;
}

function centerOnPosition() {
  const accuracyBounds = L.latLng(view.position).toBounds(2 * (view.position.accuracyM || 1));
  const zoom = Math.min(getDetailZoom(), map.getBoundsZoom(accuracyBounds));
  map.setView(view.position, zoom, { animate: false });
  view.isFollowing = true;
}

function renderView({ colors, plan, position, isOnSitePlan }) {
  const previousDetailZoom = view.position && getDetailZoom();
  const hasNewColor = view.colors && view.colors.foreground !== colors.foreground;
  Object.assign(view, { colors, plan, position, isOnSitePlan });
  for (const [name, color] of Object.entries(colors)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
  if (hasNewColor) [worldLayer, streetLayer].forEach(layer => layer?.redraw());

  if (view.isFollowing && previousDetailZoom !== getDetailZoom()) centerOnPosition();
  else if (view.isFollowing) map.panTo(position);
  drawPlan();
  drawPosition();
}

function handleMessage(event) {
  const message = JSON.parse(event.data);
  if (message.type === 'view') renderView(message);
  else if (message.type === 'zoom') map.setZoom(map.getZoom() + message.delta);
  else if (message.type === 'center') centerOnPosition();
}

map.on('zoomend', drawPlan);
map.on('dragstart', () => (view.isFollowing = false));
// react-native-webview dispatches messages to `window` on iOS and to `document` on Android.
window.addEventListener('message', handleMessage);
document.addEventListener('message', handleMessage);
