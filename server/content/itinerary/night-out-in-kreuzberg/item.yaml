theme: nightlife
images: [nightlife.svg]
publishedAt: 2027-01-10
stops:
  - placeId: ankerklause
    stayMinutes: 60
  - placeId: wuergeengel
    stayMinutes: 60
  - placeId: so36
    stayMinutes: 150
  - placeId: tresor
    stayMinutes: 180
