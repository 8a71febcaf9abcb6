theme: museums
images: [museum-island.svg]
publishedAt: 2027-01-10
stops:
  - placeId: neues-museum
    stayMinutes: 110
  - placeId: alte-nationalgalerie
    stayMinutes: 80
  - placeId: altes-museum
    stayMinutes: 60
  - placeId: berlin-cathedral
    stayMinutes: 45
  - placeId: humboldt-forum
    stayMinutes: 75
