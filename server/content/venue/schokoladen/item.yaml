category: nightlife
subcategory: live_music
district: mitte
lat: 52.52974
lng: 13.39718
address: Ackerstraße 169, 10115 Berlin
openingHours: Tu-Th 19:00-02:00, Fr-Sa 19:00-03:00
tags: [indoor]
images: [courtyard.svg]
sourceName: Schokoladen
sourceUrl: https://schokoladen-mitte.de/
publishedAt: 2027-01-10
