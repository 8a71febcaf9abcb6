category: cinema
district: mitte
lat: 52.5259
lng: 13.41144
address: Rosa-Luxemburg-Straße 30, 10178 Berlin
openingHours: Sa 23:59-01:30
tags: [free, indoor]
images: [cinema-organ.svg]
linkedPlaceIds: [babylon]
sourceName: visitBerlin
sourceUrl: https://www.visitberlin.de/de/babylon
publishedAt: 2027-01-10
