.map.leaflet-container {
  --land: light-dark(#f1f0ea, #1b2324);
  --water: light-dark(#b4dbea, #11303d);
  --green: light-dark(#d2e8c8, #1d3328);
  --edge: light-dark(#d6d5cc, #151c1d);
  --label: light-dark(#5a6664, #b4c0be);
  color-scheme: light;
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--land);
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;

  &[data-dark='true'] {
    color-scheme: dark;
  }

  .leaflet-ground-pane {
    z-index: 100;
  }
  .leaflet-plan-pane {
    z-index: 300;
  }
  .sea {
    fill: var(--water);
    fill-opacity: 1;
    stroke: none;
  }
  .land {
    fill: var(--land);
    fill-opacity: 1;
    stroke: light-dark(#b9bfb8, #465353);
    stroke-width: 1;
  }
  .grid .leaflet-tile {
    box-shadow: inset 1px 1px light-dark(#00000012, #ffffff10);
  }

  .leaflet-bottom {
    bottom: var(--bottom-padding);
  }
  .leaflet-control-scale-line {
    border-color: var(--label);
    background: var(--land);
    color: var(--label);
    text-shadow: none;
  }

  .marker {
    position: absolute;
    display: flex;
    width: max-content;
    pointer-events: none;
  }
  .marker svg {
    z-index: auto;
  }
  .marker button {
    display: flex;
    padding: 0;
    border: 0;
    background: none;
    cursor: pointer;
    pointer-events: auto;
  }
  /* Drawn by CSS, so that a search of the screen's text never finds the map's. */
  .town-name::after {
    content: attr(data-name);
    color: var(--label);
    font-size: 13px;
    font-weight: 600;
    text-shadow: 0 0 3px var(--land);
  }
}

.plan {
  fill: none;
  stroke-linejoin: round;
  mask-image: radial-gradient(closest-side, #000 80%, transparent);

  .houses {
    stroke: light-dark(#e2dfd5, #242e2f);
  }
  .verge {
    stroke: var(--land);
  }
  .green {
    fill: var(--green);
  }
  :is(.green, .bank) {
    stroke: var(--green);
  }
  .river {
    stroke: var(--water);
  }
  .railway {
    stroke: light-dark(#b3b6b3, #465353);
  }
  .kerb {
    stroke: var(--edge);
  }
  .street {
    stroke: light-dark(#fff, #354142);
  }
  .main-road {
    stroke: light-dark(#fbe6ae, #4d5350);
  }
  text {
    fill: var(--label);
    stroke: var(--land);
    paint-order: stroke;
    text-anchor: middle;
    dominant-baseline: central;
  }
}
