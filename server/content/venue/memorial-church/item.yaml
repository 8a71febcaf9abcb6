category: historic_place
subcategory: place_of_worship
district: charlottenburg-wilmersdorf
lat: 52.50472
lng: 13.33528
address: Breitscheidplatz, 10789 Berlin
tags: [free, indoor]
images: [memorial-church.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q153951
publishedAt: 2027-01-10
