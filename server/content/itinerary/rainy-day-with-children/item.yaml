theme: family
images: [dinosaur-museum.svg]
publishedAt: 2027-01-10
stops:
  - placeId: natural-history-museum
    stayMinutes: 100
  - placeId: hauptbahnhof
    stayMinutes: 45
  - placeId: futurium
    stayMinutes: 70
  - placeId: technikmuseum
    stayMinutes: 110
