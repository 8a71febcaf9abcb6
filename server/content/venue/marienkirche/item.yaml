category: historic_place
subcategory: place_of_worship
district: mitte
lat: 52.52056
lng: 13.40667
address: Karl-Liebknecht-Straße 8, 10178 Berlin
tags: [indoor]
images: [st-marys-church.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q679101
publishedAt: 2027-01-10
