category: historic_place
subcategory: memorial
district: charlottenburg-wilmersdorf
lat: 52.4892
lng: 13.2614
address: Am Bahnhof Grunewald, 14193 Berlin
openingHours: 24/7
tags: [free, outdoor]
images: [platform-17.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q457266
publishedAt: 2027-01-10
