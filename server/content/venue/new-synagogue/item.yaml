category: historic_place
subcategory: place_of_worship
district: mitte
lat: 52.52472
lng: 13.39444
address: Oranienburger Straße 28–30, 10117 Berlin
tags: [indoor]
images: [new-synagogue.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q246474
publishedAt: 2027-01-10
