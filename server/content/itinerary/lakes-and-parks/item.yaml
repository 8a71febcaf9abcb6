theme: outdoors
images: [lake.svg]
publishedAt: 2027-01-10
stops:
  - placeId: botanic-garden
    stayMinutes: 100
  - placeId: dahlem
    stayMinutes: 50
  - placeId: schlachtensee
    stayMinutes: 100
  - placeId: strandbad-wannsee
    stayMinutes: 150
