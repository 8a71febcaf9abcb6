category: culture
subcategory: cinema
district: treptow-koepenick
lat: 52.45631
lng: 13.62591
address: Bölschestraße 69, 12587 Berlin
tags: [indoor, family]
images: [cinema.svg]
sourceName: Kino Union
sourceUrl: https://www.kino-union.de/
publishedAt: 2027-01-10
