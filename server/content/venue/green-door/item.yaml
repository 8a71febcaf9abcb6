category: nightlife
subcategory: bar
district: tempelhof-schoeneberg
lat: 52.49704
lng: 13.35293
address: Winterfeldtstraße 50, 10781 Berlin
openingHours: Su-Th 19:00-01:00, Fr-Sa 19:00-02:00
tags: [indoor]
images: [green-door.svg]
sourceName: Green Door Bar
sourceUrl: https://www.greendoor.de/
publishedAt: 2027-01-10
