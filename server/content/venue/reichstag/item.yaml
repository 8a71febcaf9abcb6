category: historic_place
subcategory: landmark
district: mitte
lat: 52.51861
lng: 13.37611
address: Platz der Republik 1, 11011 Berlin
tags: [free, indoor]
images: [reichstag.svg, wrapped-reichstag.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q151897
publishedAt: 2027-01-10
