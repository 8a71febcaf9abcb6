category: nightlife
subcategory: bar
district: friedrichshain-kreuzberg
lat: 52.50108
lng: 13.41662
address: Dresdener Straße 122, 10999 Berlin
openingHours: Mo-Su 19:00-03:00
tags: [indoor]
images: [cabaret.svg]
sourceName: Würgeengel
sourceUrl: http://www.wuergeengel.de/
publishedAt: 2027-01-10
