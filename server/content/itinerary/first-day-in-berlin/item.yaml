theme: highlights
images: [brandenburg-gate.svg]
publishedAt: 2027-01-10
stops:
  - placeId: reichstag
    stayMinutes: 75
  - placeId: brandenburg-gate
    stayMinutes: 20
  - placeId: holocaust-memorial
    stayMinutes: 45
  - placeId: gendarmenmarkt
    stayMinutes: 60
  - placeId: museum-island
    stayMinutes: 40
  - placeId: nikolaiviertel
    stayMinutes: 30
  - placeId: tv-tower
    stayMinutes: 60
