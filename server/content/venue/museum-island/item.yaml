category: historic_place
subcategory: landmark
district: mitte
lat: 52.51993
lng: 13.39702
address: Bodestraße, 10178 Berlin
tags: [indoor, outdoor]
images: [museum-island.svg]
sourceName: Museumsinsel Berlin
sourceUrl: https://www.museumsinsel-berlin.de/
publishedAt: 2027-01-10
