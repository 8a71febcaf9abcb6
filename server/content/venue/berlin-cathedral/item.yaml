category: historic_place
subcategory: place_of_worship
district: mitte
lat: 52.51917
lng: 13.40111
address: Am Lustgarten, 10178 Berlin
tags: [indoor]
images: [berlin-cathedral.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q154563
publishedAt: 2027-01-10
