category: nightlife
subcategory: club
district: mitte
lat: 52.52647
lng: 13.39691
address: Auguststraße 24, 10117 Berlin
tags: [indoor]
images: [ballroom.svg]
sourceName: Clärchens Ballhaus
sourceUrl: https://www.claerchensball.haus/
publishedAt: 2027-01-10
