theme: food
images: [currywurst.svg]
publishedAt: 2027-01-10
stops:
  - placeId: marheineke-markthalle
    stayMinutes: 45
  - placeId: bergmannkiez
    stayMinutes: 40
  - placeId: curry-36
    stayMinutes: 25
  - placeId: oranienstrasse
    stayMinutes: 60
  - placeId: markthalle-neun
    stayMinutes: 60
  - placeId: burgermeister-schlesisches-tor
    stayMinutes: 35
