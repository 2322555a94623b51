loneWorker:
  emergencyNumber: '+44 20 7946 0112'
  accessPoints:
    - { bssid: '02:4b:4c:00:00:01', room: Boiler room, floor: -1, lat: 47.399847, lng: 8.500411 }
    - { bssid: '02:4b:4c:00:00:02', room: Kitchen, floor: 0, lat: 47.399847, lng: 8.500411 }
    - { bssid: '02:4b:4c:00:00:03', room: Ward 3, floor: 3, lat: 47.399847, lng: 8.49939 }

# A fictional plan.
map:
  plan:
    type: FeatureCollection
    # prettier-ignore
    features:
      - properties: { kind: grounds }
        geometry: { type: Polygon, coordinates: [[[8.49854, 47.399057], [8.50146, 47.399057], [8.50146, 47.400853], [8.49854, 47.400853], [8.49854, 47.399057]]] }
      - properties: { kind: road }
        geometry: { type: LineString, coordinates: [[8.49854, 47.399443], [8.50146, 47.399443]] }
      - properties: { kind: road }
        geometry: { type: LineString, coordinates: [[8.5, 47.399057], [8.5, 47.399731]] }
      - properties: { kind: road }
        geometry: { type: LineString, coordinates: [[8.501168, 47.399443], [8.501168, 47.400719], [8.498779, 47.400719], [8.498779, 47.399443]] }
      - properties: { kind: path }
        geometry: { type: LineString, coordinates: [[8.499403, 47.399443], [8.499403, 47.399748]] }
      - properties: { kind: path }
        geometry: { type: LineString, coordinates: [[8.500597, 47.399443], [8.500597, 47.399748]] }
      - properties: { kind: path }
        geometry: { type: LineString, coordinates: [[8.5, 47.40009], [8.5, 47.400719]] }
      - properties: { kind: building, name: Entrance }
        geometry: { type: Polygon, coordinates: [[[8.499788, 47.399731], [8.500212, 47.399731], [8.500212, 47.40009], [8.499788, 47.40009], [8.499788, 47.399731]]] }
      - properties: { kind: building, name: Block A }
        geometry: { type: Polygon, coordinates: [[[8.498991, 47.399748], [8.499788, 47.399748], [8.499788, 47.400198], [8.498991, 47.400198], [8.498991, 47.399748]]] }
      - properties: { kind: building, name: Block B }
        geometry: { type: Polygon, coordinates: [[[8.500212, 47.399748], [8.501009, 47.399748], [8.501009, 47.400198], [8.500212, 47.400198], [8.500212, 47.399748]]] }
      - properties: { kind: building, name: Energy centre }
        geometry: { type: Polygon, coordinates: [[[8.500292, 47.400341], [8.500929, 47.400341], [8.500929, 47.400611], [8.500292, 47.400611], [8.500292, 47.400341]]] }
      - properties: { kind: building, name: Pharmacy }
        geometry: { type: Polygon, coordinates: [[[8.499071, 47.400359], [8.499708, 47.400359], [8.499708, 47.400593], [8.499071, 47.400593], [8.499071, 47.400359]]] }
      - properties: { kind: area, name: Car park }
        geometry: { type: Polygon, coordinates: [[[8.500186, 47.39912], [8.501062, 47.39912], [8.501062, 47.399353], [8.500186, 47.399353], [8.500186, 47.39912]]] }
      - properties: { kind: area, name: Helipad }
        geometry: { type: Polygon, coordinates: [[[8.499177, 47.399102], [8.499602, 47.399102], [8.499602, 47.399353], [8.499177, 47.399353], [8.499177, 47.399102]]] }
      - properties: { kind: room, name: Emergency, level: 0 }
        geometry: { type: Polygon, coordinates: [[[8.498991, 47.399748], [8.49939, 47.399748], [8.49939, 47.399946], [8.498991, 47.399946], [8.498991, 47.399748]]] }
      - properties: { kind: room, name: Radiology, level: 0 }
        geometry: { type: Polygon, coordinates: [[[8.49939, 47.399748], [8.499788, 47.399748], [8.499788, 47.399946], [8.49939, 47.399946], [8.49939, 47.399748]]] }
      - properties: { kind: room, name: Outpatients, level: 0 }
        geometry: { type: Polygon, coordinates: [[[8.498991, 47.4], [8.49939, 47.4], [8.49939, 47.400198], [8.498991, 47.400198], [8.498991, 47.4]]] }
      - properties: { kind: room, name: Laboratory, level: 0 }
        geometry: { type: Polygon, coordinates: [[[8.49939, 47.4], [8.499788, 47.4], [8.499788, 47.400198], [8.49939, 47.400198], [8.49939, 47.4]]] }
      - properties: { kind: room, name: Kitchen, level: 0 }
        geometry: { type: Polygon, coordinates: [[[8.500212, 47.399748], [8.50061, 47.399748], [8.50061, 47.399946], [8.500212, 47.399946], [8.500212, 47.399748]]] }
      - properties: { kind: room, name: Canteen, level: 0 }
        geometry: { type: Polygon, coordinates: [[[8.50061, 47.399748], [8.501009, 47.399748], [8.501009, 47.399946], [8.50061, 47.399946], [8.50061, 47.399748]]] }
      - properties: { kind: room, name: Cold store, level: 0 }
        geometry: { type: Polygon, coordinates: [[[8.500212, 47.4], [8.50061, 47.4], [8.50061, 47.400198], [8.500212, 47.400198], [8.500212, 47.4]]] }
      - properties: { kind: room, name: Goods in, level: 0 }
        geometry: { type: Polygon, coordinates: [[[8.50061, 47.4], [8.501009, 47.4], [8.501009, 47.400198], [8.50061, 47.400198], [8.50061, 47.4]]] }
      - properties: { kind: room, name: Boiler room, level: -1 }
        geometry: { type: Polygon, coordinates: [[[8.500212, 47.399748], [8.50061, 47.399748], [8.50061, 47.399946], [8.500212, 47.399946], [8.500212, 47.399748]]] }
      - properties: { kind: room, name: Pump room, level: -1 }
        geometry: { type: Polygon, coordinates: [[[8.50061, 47.399748], [8.501009, 47.399748], [8.501009, 47.399946], [8.50061, 47.399946], [8.50061, 47.399748]]] }
      - properties: { kind: room, name: Switchgear, level: -1 }
        geometry: { type: Polygon, coordinates: [[[8.500212, 47.4], [8.50061, 47.4], [8.50061, 47.400198], [8.500212, 47.400198], [8.500212, 47.4]]] }
      - properties: { kind: room, name: Workshop, level: -1 }
        geometry: { type: Polygon, coordinates: [[[8.50061, 47.4], [8.501009, 47.4], [8.501009, 47.400198], [8.50061, 47.400198], [8.50061, 47.4]]] }
      - properties: { kind: room, name: Ward 3, level: 3 }
        geometry: { type: Polygon, coordinates: [[[8.498991, 47.399748], [8.499788, 47.399748], [8.499788, 47.399946], [8.498991, 47.399946], [8.498991, 47.399748]]] }
      - properties: { kind: room, name: Day room, level: 3 }
        geometry: { type: Polygon, coordinates: [[[8.498991, 47.4], [8.49939, 47.4], [8.49939, 47.400198], [8.498991, 47.400198], [8.498991, 47.4]]] }
      - properties: { kind: room, name: Nurses' station, level: 3 }
        geometry: { type: Polygon, coordinates: [[[8.49939, 47.4], [8.499788, 47.4], [8.499788, 47.400198], [8.49939, 47.400198], [8.49939, 47.4]]] }
