category: culture
subcategory: theatre
district: mitte
lat: 52.52213
lng: 13.38562
address: Bertolt-Brecht-Platz 1, 10117 Berlin
tags: [indoor]
images: [hamlet-skull.svg]
sourceName: Berliner Ensemble
sourceUrl: https://www.berliner-ensemble.de/
publishedAt: 2027-01-10
