category: historic_place
subcategory: landmark
district: charlottenburg-wilmersdorf
lat: 52.51472
lng: 13.23944
address: Olympischer Platz 3, 14053 Berlin
tags: [outdoor]
images: [olympic-stadium.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q151374
publishedAt: 2027-01-10
