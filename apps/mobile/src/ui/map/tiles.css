.route-map.leaflet-container {
  position: absolute;
  inset: 0;
  background: transparent;
}

.route-map .leaflet-tile-pane {
  filter: grayscale(0.85);
}

.route-map.leaflet-container .leaflet-control-attribution {
  background: #fff;
}

.route-map.leaflet-container .leaflet-control-attribution a {
  color: inherit;
  text-decoration: underline;
}

@media (prefers-color-scheme: dark) {
  .route-map .leaflet-tile-pane,
  .route-map .leaflet-control {
    filter: grayscale(1) invert(0.92);
  }
}
