category: culture
subcategory: cinema
district: mitte
lat: 52.5259
lng: 13.41144
address: Rosa-Luxemburg-Straße 30, 10178 Berlin
tags: [indoor]
images: [film-projector.svg]
sourceName: Babylon
sourceUrl: http://www.babylonberlin.de
publishedAt: 2027-01-10
