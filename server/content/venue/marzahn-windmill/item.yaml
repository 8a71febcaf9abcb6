category: historic_place
subcategory: landmark
district: marzahn-hellersdorf
lat: 52.5439
lng: 13.5633
address: Hinter der Mühle 4, 12685 Berlin
tags: [outdoor, family]
images: [windmill.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q131353784
publishedAt: 2027-01-10
