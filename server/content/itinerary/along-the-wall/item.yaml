theme: history
images: [berlin-wall.svg]
publishedAt: 2027-01-10
stops:
  - placeId: boesebruecke
    stayMinutes: 20
  - placeId: berlin-wall-memorial
    stayMinutes: 90
  - placeId: palace-of-tears
    stayMinutes: 60
  - placeId: brandenburg-gate
    stayMinutes: 20
  - placeId: checkpoint-charlie
    stayMinutes: 25
  - placeId: east-side-gallery
    stayMinutes: 45
